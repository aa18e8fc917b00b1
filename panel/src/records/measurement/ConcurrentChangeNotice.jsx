import { listFieldChanges } from "@cubemark/common/changes";
import { useQuery } from "@tanstack/react-query";

import { api } from "../../api/client.js";
import { Notice } from "../../components/Notice.jsx";
import { useLiveQueryOptions } from "../../workspace/liveContext.js";
import { useWorkspace } from "../../workspace/workspaceContext.js";
import { FieldChanges } from "../FieldChanges.jsx";

const LIVE_REFRESH_INTERVAL_MS = 1000;

/** Resolves to `{latest}`, which is null once the measurement is deleted. */
async function fetchLatestVersion(id) {
  try {
    return { latest: await api.getMeasurement(id) };
  } catch (error) {
    if (error.code === "not_found") return { latest: null };
    throw error;
  }
}

/** Warns the editor of `measurement`, before they save, when someone else has changed or deleted it. */
export function ConcurrentChangeNotice({ measurement }) {
  const { units, branches } = useWorkspace();
  const { data } = useQuery({
    queryKey: ["latestMeasurement", measurement.id],
    gcTime: 0,
    ...useLiveQueryOptions(() => fetchLatestVersion(measurement.id), LIVE_REFRESH_INTERVAL_MS),
  });
  if (!data) return null;
  if (!data.latest)
    return <Notice tone="warning">Someone has just deleted this measurement. Saving restores it.</Notice>;

  const changes = listFieldChanges({ before: measurement, after: data.latest }, { units, branches }).filter(
    ({ beforeText, afterText }) => beforeText !== afterText,
  );
  if (changes.length === 0) return null;
  return (
    <Notice tone="warning">
      <p>Someone has just changed this measurement. Their change stays, except in the fields that you edit.</p>
      <FieldChanges changes={changes} />
    </Notice>
  );
}
