import { getLocalDate } from "@cubemark/common/dates";

import { buildMeasurementCsv } from "../exports/csv.js";
import { LocalError } from "../sync/errors.js";
import { filterRecords, pickActiveFilters } from "../sync/filters.js";
import { fetchAllMeasurements, mergeRecords } from "../sync/recordLists.js";
import { useDeviceAdapters, useIsOffline, useSessionManager, useUserSession } from "./services.js";
import { useOpenWorkspace, useUnits } from "./workspace.js";

/** Both functions write a CSV file and open the share sheet. They reject with an error for `describeError`. */
export function useCsvExport() {
  const { files, sharing } = useDeviceAdapters();
  const { clock } = useSessionManager();
  const { api, records } = useUserSession();
  const { id: workspaceId, timeZone, isRemoved } = useOpenWorkspace();
  const units = useUnits();
  const isLocalOnly = useIsOffline() || isRemoved;

  async function exportMeasurements(measurements) {
    if (measurements.length === 0) throw new LocalError("empty_export", "measurements is empty");
    const fileName = `cubemark-measurements-${getLocalDate(clock.getServerTimeMs(), timeZone)}.csv`;
    const uri = await files.writeExportFile(fileName, buildMeasurementCsv(measurements, { ...units, timeZone }));
    await sharing.shareFile({ uri, fileName, mimeType: "text/csv" });
  }

  // When the connection fails midway the export fails, instead of silently holding only the phone's records.
  async function exportMatches(filters, isIncluded = () => true) {
    const remoteRecords = isLocalOnly
      ? []
      : await fetchAllMeasurements(api, { ...pickActiveFilters(filters), workspaceId });
    const view = records.getWorkspaceView(workspaceId);
    const localMatches = filterRecords(view.measurement, filters, timeZone);
    const { isDeleted } = records;
    const localRecordsById = view.recordsById;
    const matches = mergeRecords({ remoteRecords, hasMore: false, localMatches, localRecordsById, isDeleted });
    await exportMeasurements(matches.filter(({ id }) => isIncluded(id)));
  }

  return { exportMeasurements, exportMatches };
}
