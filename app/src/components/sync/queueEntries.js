import { describeError } from "@cubemark/common/api/errorMessages";
import { getMeasurementTitle } from "@cubemark/common/measurements";

const MEASUREMENT_ACTION_LABELS = {
  create: "New measurement",
  update: "Edited measurement",
  delete: "Deleted measurement",
};

const DISCARD_MESSAGES = {
  create: "It exists only on this device and will be lost for good.",
  update: "Your changes will be lost. The version on the server stays.",
  delete: "The measurement will not be deleted.",
};

/** Returns the users' words for an entry of `useSyncQueue()`. */
export function describeQueueEntry({ kind, action, record }) {
  const isInspection = kind === "inspection";
  return {
    title: isInspection ? record.shipmentRef : getMeasurementTitle(record),
    actionLabel: isInspection ? "Damage report" : MEASUREMENT_ACTION_LABELS[action],
    discardMessage: DISCARD_MESSAGES[action],
  };
}

export function describeSyncError(syncError) {
  if (syncError?.code === "upload_failed") {
    return { title: describeError(syncError), message: "One of its files didn't reach the server." };
  }
  return { title: "This couldn't be sent", message: describeError(syncError) };
}
