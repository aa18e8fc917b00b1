import { getMeasurementTitle } from "@cubemark/common/measurements";

import { acknowledgeChange, isPendingDeletion } from "./entries.js";
import { catchNotFound } from "./errors.js";
import { buildChangeParameters, buildCreatePayload, buildInspectionPayload, buildUpdatePayload } from "./payloads.js";

/** Returns `sendChange(id)`, which sends a record's first change and stores the outcome. Other failures reject. */
export function createSender({ api, records, lostEdits, overwriteTracker, clock }) {
  async function requestChange(entry, change, updatedAtMs) {
    if (entry.kind === "inspection") return api.submitInspection(buildInspectionPayload(entry, change, updatedAtMs));
    if (change.action === "create") return api.createMeasurement(buildCreatePayload(entry, change, updatedAtMs));
    if (change.action === "update") {
      return api.updateMeasurement(entry.id, buildUpdatePayload(entry, change, updatedAtMs));
    }
    await api.deleteMeasurement(entry.id, buildChangeParameters(change, updatedAtMs));
    // A replayed deletion also succeeds when a later edit has restored the record.
    return catchNotFound(api.getMeasurement(entry.id));
  }

  // The notice is written before the change is removed: after a crash between the two, the replay loses again.
  async function reportLostEdit(entry, change, code) {
    const title = getMeasurementTitle(records.getRecord(entry.id));
    await lostEdits.mergeValue(change.changeId, {
      workspaceId: entry.workspaceId,
      measurementId: entry.id,
      title,
      code,
    });
  }

  async function fetchOutcome(entry, change, updatedAtMs) {
    try {
      return await requestChange(entry, change, updatedAtMs);
    } catch (error) {
      if (error.code !== "edit_conflict") throw error;
      await reportLostEdit(entry, change, error.code);
      return catchNotFound(api.getMeasurement(entry.id));
    }
  }

  async function dropPurgedRecord(entry, error) {
    const lastEdit = entry.changes.filter((change) => change.action === "update").pop();
    if (lastEdit && !isPendingDeletion(entry)) await reportLostEdit(entry, lastEdit, error.code);
    records.markDeleted([entry.id]);
    await records.updateEntry(entry.id, () => null);
  }

  return async function sendChange(id) {
    const entry = records.getEntry(id);
    const [change] = entry.changes;
    const updatedAtMs = Math.max(clock.resolveTimestamp(change.timestamp), change.minUpdatedAtMs);
    try {
      const record = await fetchOutcome(entry, change, updatedAtMs);
      if (change.action !== "create") {
        await overwriteTracker.trackEdit(entry.workspaceId, { measurementId: id, changeId: change.changeId });
      }
      if (!record || record.deleted) records.markDeleted([id]);
      await records.updateEntry(id, (current) => acknowledgeChange(current, { updatedAtMs, record }));
    } catch (error) {
      if (error.code !== "measurement_purged") throw error;
      await dropPurgedRecord(records.getEntry(id), error);
    }
  };
}
