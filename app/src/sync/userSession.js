import { createAccountStore } from "./accountStore.js";
import { createCollection } from "./collection.js";
import { createDraftStore } from "./draftStore.js";
import { LocalError } from "./errors.js";
import { openMediaStore } from "./mediaStore.js";
import { openPartition } from "./partition.js";
import { createRecordActions } from "./recordActions.js";
import { createRecordStore } from "./recordStore.js";
import { createSyncEngine } from "./syncEngine.js";

// The app was killed between queueing a new record and removing its draft. A draft with `editedRecord` is an edit.
async function removeSavedDrafts({ drafts, records }) {
  for (const { workspaceId, kind, id, draft } of Object.values(drafts.state.getState())) {
    if (!draft.editedRecord && records.getEntry(id)) await drafts.removeDraft({ workspaceId, kind }, id);
  }
}

/**
 * Loads one user's data and connects its stores. The session's API client only ever carries `token`, so a request
 * that outlives the session cannot act as the next user.
 */
export async function openUserSession({ userId, token, deviceAdapters, server, clock, time, connection }) {
  const { keyValueStore, files, network, createId } = deviceAdapters;
  let isClosed = false;

  const api = server.createApi(() => {
    if (isClosed) throw new LocalError("session_closed", `The session of user ${userId} is closed`);
    return token;
  });
  const partition = await openPartition(keyValueStore, userId);
  // An unreadable value may refer to any file, so none is deleted while one exists.
  const releaseFiles = async (paths) => (partition.hasUnreadableValues ? undefined : media.releaseFiles(paths));
  const records = createRecordStore({ partition, releaseFiles });
  const drafts = createDraftStore({ partition, releaseFiles });
  const listReferencedPaths = () => [...records.listReferencedPaths(), ...drafts.listReferencedPaths()];
  const media = await openMediaStore({ api, files, userId, listReferencedPaths });
  const stores = {
    partition,
    records,
    drafts,
    media,
    account: createAccountStore({ api, partition, userId }),
    feeds: createCollection(partition, "feed"),
    lostEdits: createCollection(partition, "lostEdit"),
    sentEdits: createCollection(partition, "sentEdits"),
    preferences: createCollection(partition, "preferences"),
  };
  const openLiveConnection = (options) => server.openLiveConnection({ ...options, token });
  const engine = createSyncEngine({ ...stores, api, clock, time, connection, files, network, openLiveConnection });
  const actions = createRecordActions({ ...stores, clock, createId, onQueued: engine.requestPush });

  await removeSavedDrafts(stores);
  if (!partition.hasUnreadableValues) await media.deleteOrphanFiles();

  async function close() {
    isClosed = true;
    engine.stop();
    await drafts.flushDraftsInBackground();
    await partition.close();
  }

  return {
    ...stores,
    userId,
    api,
    engine,
    actions,
    close,

    /** Deletes the file unless a record or a draft refers to it. */
    async deleteLocalFile(path) {
      await drafts.flushDraftsInBackground();
      await releaseFiles([path]);
    },

    async erase() {
      await close();
      await partition.erase();
      await media.eraseFiles();
    },
  };
}
