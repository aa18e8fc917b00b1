import {
  appendChange,
  createEntry,
  discardChanges,
  isPendingDeletion,
  listLinkedIds,
  requeueRefusedEntry,
} from "./entries.js";
import { CAPTURE_KEYS, EDITABLE_KEYS, pickFields } from "./payloads.js";
import { buildRecord } from "./recordView.js";

const BLANK_MEASUREMENT = {
  ...Object.fromEntries([...EDITABLE_KEYS, ...CAPTURE_KEYS].map((key) => [key, null])),
  modelFileKey: null,
  photos: [],
};

const BLANK_INSPECTION = {
  measurementId: null,
  measurementSummary: null,
  branchId: null,
  notes: null,
  correctsInspectionId: null,
  correctionIds: [],
  receivedAt: null,
  status: "submitted",
};

function getComparableValue(fields, key) {
  return key === "photos" ? fields.photos.map((photo) => photo.id).join() : (fields[key] ?? null);
}

function pickEditedFields(measurement, fields) {
  const isEdited = (key) => getComparableValue(fields, key) !== getComparableValue(measurement, key);
  return pickFields(
    fields,
    EDITABLE_KEYS.filter((key) => fields[key] !== undefined && isEdited(key)),
  );
}

// A record from a server page has no entry. The change feed may have passed it, so it is not cached as current.
function createRemoteEntry({ syncState, syncError, modelPath, ...base }) {
  return { ...createEntry({ ...base, kind: "measurement" }), base, isObsolete: true };
}

/** The user's changes to records. Each resolves after its one key is written, and rejects when that fails. */
export function createRecordActions({ records, account, clock, createId, onQueued }) {
  const storedChanges = records.listUnsentEntries().flatMap((entry) => entry.changes);
  let lastOrder = storedChanges.reduce((maxOrder, change) => Math.max(maxOrder, change.order), 0);

  function queueChange(entry, action, fields, baseUpdatedAt) {
    lastOrder += 1;
    const timestamp = clock.createTimestamp();
    return appendChange(entry, { changeId: createId(), action, fields, order: lastOrder, timestamp, baseUpdatedAt });
  }

  async function saveEntry(id, update) {
    await records.updateEntry(id, update);
    onQueued(id);
    return records.getRecord(id);
  }

  function convertToServerTime(deviceTime) {
    const timeMs = deviceTime ? new Date(deviceTime).getTime() + clock.getOffsetMs() : Infinity;
    return new Date(Math.min(timeMs, clock.getServerTimeMs())).toISOString();
  }

  function getBranchName(workspaceId, branchId) {
    return account.getDirectory(workspaceId).branches.find((branch) => branch.id === branchId)?.name ?? null;
  }

  function getOriginFields({ id, workspaceId }, branchId) {
    const user = account.getUser();
    const branchName = getBranchName(workspaceId, branchId);
    return { id, workspaceId, branchName, createdBy: user.id, createdByName: user.displayName };
  }

  function queueCreate(entry, fields) {
    return queueChange(entry, "create", {
      ...BLANK_MEASUREMENT,
      ...pickFields(fields, [...EDITABLE_KEYS, ...CAPTURE_KEYS, "modelPath"]),
      ...getOriginFields(entry, fields.branchId),
      dimDivisor: fields.dimDivisor ?? account.getWorkspace(entry.workspaceId).dimDivisor,
      capturedAt: convertToServerTime(fields.capturedAt),
    });
  }

  function queueUpdate(entry, fields, baseUpdatedAt) {
    const editedFields = pickEditedFields(buildRecord(entry), fields);
    if (Object.keys(editedFields).length === 0) return requeueRefusedEntry(entry);
    if ("branchId" in editedFields) editedFields.branchName = getBranchName(entry.workspaceId, fields.branchId);
    return requeueRefusedEntry(queueChange(entry, "update", editedFields, baseUpdatedAt));
  }

  function queueDelete(entry) {
    if (!entry.error) return isPendingDeletion(entry) ? entry : queueChange(entry, "delete", {});
    return entry.base && queueChange({ ...entry, changes: [], error: null }, "delete", {});
  }

  function queueSubmission(entry, draft) {
    return queueChange(entry, "create", {
      ...BLANK_INSPECTION,
      ...pickFields(draft, ["measurementId", "measurementSummary", "branchId", "shipmentRef", "notes"]),
      ...getOriginFields(entry, draft.branchId),
      correctsInspectionId: draft.correctsInspectionId ?? null,
      createdAt: convertToServerTime(draft.createdAt),
      submittedAt: convertToServerTime(null),
      items: draft.items.map((item) => ({
        id: item.id ?? createId(),
        ...pickFields(item, ["type", "severity", "responsibleParty", "notes", "photos"]),
      })),
    });
  }

  return {
    /** Saving the same `fields.id` again makes no second record; fields that differ become an edit. */
    createMeasurement(workspaceId, fields) {
      const id = fields.id ?? createId();
      return saveEntry(id, (entry) =>
        entry ? queueUpdate(entry, fields) : queueCreate(createEntry({ id, workspaceId, kind: "measurement" }), fields),
      );
    },

    /** `measurement` is the version that the operator saw, which a pull may have replaced while the form was open. */
    async updateMeasurement(measurement, fields) {
      const seenUpdatedAt = measurement.syncState === "synced" ? measurement.updatedAt : null;
      const savedRecord = await saveEntry(measurement.id, (entry) => {
        const nextEntry = queueUpdate(entry ?? createRemoteEntry(measurement), fields, seenUpdatedAt);
        return nextEntry.changes.length > 0 ? nextEntry : entry;
      });
      return savedRecord ?? measurement;
    },

    async deleteMeasurement(measurement) {
      await saveEntry(measurement.id, (entry) => queueDelete(entry ?? createRemoteEntry(measurement)));
      if (!records.getEntry(measurement.id)) records.markDeleted([measurement.id]);
    },

    submitInspection(workspaceId, draft) {
      const id = draft.id ?? createId();
      return saveEntry(
        id,
        (entry) => entry ?? queueSubmission(createEntry({ id, workspaceId, kind: "inspection" }), draft),
      );
    },

    /** An inspection also retries a linked record whose upload failed, so that it does not arrive without its link. */
    async retryRecord(id) {
      for (const linkedId of listLinkedIds(records.getRecord(id) ?? {})) {
        if (records.getEntry(linkedId)?.error?.code === "upload_failed") await saveEntry(linkedId, requeueRefusedEntry);
      }
      await saveEntry(id, requeueRefusedEntry);
    },

    /** Drops the changes of a refused record. A waiting change cannot be dropped: it may have reached the server. */
    async discardRecord(id) {
      const isOnlyOnPhone = records.getEntry(id)?.base === null;
      const record = await saveEntry(id, (entry) => (entry?.error ? discardChanges(entry) : entry));
      if (isOnlyOnPhone && !record) records.markDeleted([id]);
    },
  };
}
