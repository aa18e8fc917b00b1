// Tells the operator when a later change from elsewhere replaces an edit that the server had accepted.
import { getMeasurementTitle } from "@cubemark/common/measurements";

import { catchNotFound } from "./errors.js";

// Each one costs a request when the cache is reloaded.
const MAX_TRACKED_EDIT_COUNT = 20;

/** `sentEdits` holds each workspace's latest edits and deletions as `{edits: [{measurementId, changeId}]}`. */
export function createOverwriteTracker({ api, records, lostEdits, sentEdits }) {
  const listEdits = (workspaceId) => sentEdits.getValue(workspaceId)?.edits ?? [];
  const listOtherEdits = (workspaceId, changeId) => listEdits(workspaceId).filter((edit) => edit.changeId !== changeId);

  async function reportOverwrittenEdit(workspaceId, { measurementId, changeId }) {
    const measurement = records.getRecord(measurementId) ?? (await catchNotFound(api.getMeasurement(measurementId)));
    const title = measurement ? getMeasurementTitle(measurement) : "Deleted measurement";
    await lostEdits.mergeValue(changeId ?? measurementId, { workspaceId, measurementId, title, code: "edit_conflict" });
    await sentEdits.mergeValue(workspaceId, { edits: listOtherEdits(workspaceId, changeId) });
  }

  async function isOverwritten({ measurementId, changeId }) {
    const history = await catchNotFound(api.listMeasurementHistory(measurementId));
    return history?.items.find((version) => version.changeId === changeId)?.outcome === "overwritten";
  }

  return {
    reportOverwrittenEdit,

    trackEdit(workspaceId, edit) {
      const edits = [...listOtherEdits(workspaceId, edit.changeId), edit].slice(-MAX_TRACKED_EDIT_COUNT);
      return sentEdits.mergeValue(workspaceId, { edits });
    },

    /** Reads the tracked edits' outcomes from their histories, in place of the feed pages that a reload skips. */
    async checkTrackedEdits(workspaceId) {
      for (const edit of listEdits(workspaceId)) {
        if (await isOverwritten(edit)) await reportOverwrittenEdit(workspaceId, edit);
      }
    },
  };
}
