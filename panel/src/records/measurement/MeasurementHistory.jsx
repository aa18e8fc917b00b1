import { listFieldChanges, VERSION_KIND_LABELS, VERSION_OUTCOME_LABELS } from "@cubemark/common/changes";
import { formatTimestamp } from "@cubemark/common/dates";
import { useQuery } from "@tanstack/react-query";

import { api } from "../../api/client.js";
import { Badge } from "../../components/Badge.jsx";
import { Card } from "../../components/Card.jsx";
import { QueryContent } from "../../components/QueryContent.jsx";
import { ListSkeleton } from "../../components/Skeleton.jsx";
import { getWorkspaceQueryKey, useWorkspace } from "../../workspace/workspaceContext.js";
import { FieldChanges } from "../FieldChanges.jsx";
import styles from "./measurement.module.css";

function Version({ version }) {
  const { workspace, units, branches } = useWorkspace();
  const isApplied = version.outcome === "applied";
  return (
    <li data-applied={isApplied}>
      <p>
        <span>
          <strong>{VERSION_KIND_LABELS[version.kind]}</strong> by {version.userName}
        </span>
        {!isApplied && <Badge tone="warning">{VERSION_OUTCOME_LABELS[version.outcome]}</Badge>}
      </p>
      <time dateTime={version.at}>{formatTimestamp(version.at, workspace.timeZone)}</time>
      <FieldChanges isExpanded changes={listFieldChanges(version, { units, branches })} />
    </li>
  );
}

/** The versions of a measurement, newest first. A deleted one has a history until it is purged. */
export function MeasurementHistory({ measurementId }) {
  const { workspace } = useWorkspace();
  const query = useQuery({
    queryKey: getWorkspaceQueryKey(workspace.id, "measurementHistory", measurementId),
    queryFn: async () => (await api.listMeasurementHistory(measurementId)).items,
  });
  if (query.error?.code === "not_found") return null;
  return (
    <Card title="History">
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(versions) => (
          <ol className={styles.history}>
            {versions.map((version) => (
              <Version key={version.id} version={version} />
            ))}
          </ol>
        )}
      </QueryContent>
    </Card>
  );
}
