// An entry is all that the phone knows about one record. It is stored under one key, so every transition below is
// atomic. The functions are pure, and return null when the entry is to be removed.

/**
 * @typedef {object} Change
 * @property {string} changeId Sent with every attempt, so that the server recognises a replay.
 * @property {"create"|"update"|"delete"} action
 * @property {object} fields
 * @property {number} order Position in the queue, across records and workspaces.
 * @property {object} timestamp From `clock.createTimestamp`.
 * @property {string | null} baseUpdatedAt The `updatedAt` of the newest version that the author had seen.
 * @property {number} minUpdatedAtMs Keeps the change after the versions that it is known to follow.
 *
 * @typedef {object} Entry
 * @property {string} id
 * @property {string} workspaceId
 * @property {"measurement"|"inspection"} kind
 * @property {object | null} base The server's version.
 * @property {boolean} [isObsolete] `base` is deleted or unverified, and is kept only to display `changes`.
 * @property {Change[]} changes Not yet acknowledged, oldest first.
 * @property {Object<string, {path: string, fileKey: string | null}>} files By photo id, or `MODEL_FILE_ID`.
 * @property {{code: string, status: number | null} | null} error Why the first change was refused.
 */

export const MODEL_FILE_ID = "model";

export function createEntry({ id, workspaceId, kind }) {
  return { id, workspaceId, kind, base: null, changes: [], files: {}, error: null };
}

export function isUnsent(entry) {
  return entry.changes.length > 0;
}

export function isPendingDeletion(entry) {
  return entry.changes[entry.changes.length - 1]?.action === "delete";
}

/** Lists the records that should reach the server before an inspection does. */
export function listLinkedIds({ measurementId, correctsInspectionId }) {
  return [measurementId, correctsInspectionId].filter(Boolean);
}

/** Lists the photos of a measurement, of an inspection's items, or of a change's `fields`. */
export function listPhotos({ photos = [], items = [] }) {
  return [...photos, ...items.flatMap((item) => item.photos)];
}

/** Returns a copy of `record` with `mapPhotos` applied to each of its photo lists. */
export function mapPhotoLists(record, mapPhotos) {
  if (record.items) return { ...record, items: record.items.map((item) => mapPhotoLists(item, mapPhotos)) };
  return record.photos ? { ...record, photos: mapPhotos(record.photos) } : { ...record };
}

function pickEntries(object, isIncluded) {
  return Object.fromEntries(Object.entries(object).filter(([key]) => isIncluded(key)));
}

function settleEntry(entry) {
  if (isUnsent(entry)) return entry;
  if (entry.isObsolete || !entry.base) return null;
  const photoIds = listPhotos(entry.base).map((photo) => photo.id);
  const files = pickEntries(entry.files, (fileId) => fileId === MODEL_FILE_ID || photoIds.includes(fileId));
  return { ...entry, files, error: null };
}

/**
 * Appends `change`, whose `baseUpdatedAt` defaults to that of `entry.base`. The local paths of its photos and model
 * move to `entry.files`.
 */
export function appendChange(entry, change) {
  const { modelPath, ...fields } = change.fields;
  const files = { ...entry.files };
  if (modelPath) files[MODEL_FILE_ID] = { path: modelPath, fileKey: null };
  for (const { id, path, fileKey } of listPhotos(fields)) {
    if (path) files[id] ??= { path, fileKey: fileKey ?? null };
  }
  const storedFields = mapPhotoLists(fields, (photos) => photos.map(({ path, uploadState, ...photo }) => photo));
  const baseUpdatedAt = change.baseUpdatedAt ?? entry.base?.updatedAt ?? null;
  const minUpdatedAtMs = entry.base?.updatedAt ? Date.parse(entry.base.updatedAt) : 0;
  const changes = [...entry.changes, { ...change, fields: storedFields, baseUpdatedAt, minUpdatedAtMs }];
  return { ...entry, changes, files };
}

/**
 * Queues a refused record again. Later edits are copied into the earlier changes, which would otherwise be refused
 * for the same values. They also remain changes of their own, because an attempt whose response was lost may have
 * applied the refused one.
 */
export function requeueRefusedEntry(entry) {
  if (!entry?.error) return entry;
  const latestFields = Object.assign({}, ...entry.changes.map((change) => change.fields));
  const changes = entry.changes.map((change) => ({
    ...change,
    fields: pickEntries(latestFields, (key) => key in change.fields),
  }));
  return { ...entry, changes, error: null };
}

/** Applies the server's version of the record; null means that the server has none. Unsent changes stay on top. */
export function applyServerVersion(entry, record) {
  if (!record || record.deleted) return settleEntry(entry.isObsolete ? entry : { ...entry, isObsolete: true });
  const { isObsolete, ...currentEntry } = entry;
  if (!isObsolete && entry.base?.sequence >= record.sequence) return entry;
  return settleEntry({ ...currentEntry, base: record });
}

function isSupersededBy(change, laterChange) {
  if (change.action === "create" || laterChange.action === "delete") return true;
  return Object.keys(laterChange.fields).some((key) => key in change.fields);
}

/** Removes the first change, which was sent with `updatedAtMs`. The server's resulting `record` replaces `base`. */
export function acknowledgeChange(entry, { updatedAtMs, record }) {
  const [change, ...laterChanges] = entry.changes;
  const changes = laterChanges.map((laterChange) => {
    const minUpdatedAtMs = Math.max(laterChange.minUpdatedAtMs, updatedAtMs);
    // Without this the server would report the author's own earlier edit as overwritten.
    const baseUpdatedAt = isSupersededBy(change, laterChange)
      ? new Date(minUpdatedAtMs).toISOString()
      : laterChange.baseUpdatedAt;
    return { ...laterChange, baseUpdatedAt, minUpdatedAtMs };
  });
  // A replayed create can answer with a record that was deleted since. Later changes still need it as their base.
  return applyServerVersion({ ...entry, base: entry.base ?? record, changes, isObsolete: true }, record);
}

export function discardChanges(entry) {
  return settleEntry({ ...entry, changes: [] });
}

export function setFileKey(entry, fileId, fileKey) {
  return entry.files[fileId]
    ? { ...entry, files: { ...entry.files, [fileId]: { ...entry.files[fileId], fileKey } } }
    : entry;
}

export function clearFileKeys(entry) {
  return Object.keys(entry.files).reduce((result, fileId) => setFileKey(result, fileId, null), entry);
}

export function removeFile(entry, fileId) {
  return { ...entry, files: pickEntries(entry.files, (key) => key !== fileId) };
}

/** Lists the ids of the files that `change` refers to and that are not uploaded. A deleted record uploads none. */
export function listPendingFileIds(entry, change) {
  if (isPendingDeletion(entry)) return [];
  const fileIds = listPhotos(change.fields).map((photo) => photo.id);
  if (change.action === "create") fileIds.push(MODEL_FILE_ID);
  return fileIds.filter((fileId) => entry.files[fileId]?.fileKey === null);
}
