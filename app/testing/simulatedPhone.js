import { createApiClient } from "@cubemark/common/api/client";

import { createSessionManager } from "../src/sync/sessionManager.js";

export const MANUAL_BOX = { mode: "box", source: "manual", lengthCm: 50, widthCm: 40, heightCm: 30 };

// A process that has been killed writes nothing more. Multi-key writes are split, because they are not atomic on iOS.
function createKillableAdapters({ keyValueStore, tokenStore, files, ...otherAdapters }, run) {
  function guardWrite(adapter, methodName) {
    return async (...parameters) => {
      run.remainingWriteCount -= 1;
      if (run.remainingWriteCount < 0) throw new Error("The process was killed");
      return adapter[methodName](...parameters);
    };
  }
  function guardWrites(adapter, methodNames) {
    return { ...adapter, ...Object.fromEntries(methodNames.map((name) => [name, guardWrite(adapter, name)])) };
  }
  const store = guardWrites(keyValueStore, ["setItem", "removeItem"]);
  return {
    ...otherAdapters,
    tokenStore: guardWrites(tokenStore, ["writeToken", "deleteToken"]),
    files: guardWrites(files, ["importFile", "writeBytes", "deleteFile"]),
    keyValueStore: {
      ...store,
      async multiSet(pairs) {
        for (const [key, text] of pairs) await store.setItem(key, text);
      },
      async multiRemove(keys) {
        for (const key of keys) await store.removeItem(key);
      },
    },
  };
}

/**
 * Runs the real data layer as one phone does. Storage outlives `kill` and `launch`, and the wall clock is
 * `clockSkewMs` ahead of real time.
 */
export function createSimulatedPhone({ apiUrl, deviceAdapters, openLiveConnection = () => () => {} }) {
  let run = null;

  const phone = {
    deviceAdapters,
    clockSkewMs: 0,
    manager: null,

    get state() {
      return phone.manager.state.getState();
    },
    get session() {
      return phone.state.userSession;
    },
    get workspaceId() {
      return phone.session.account.getOpenWorkspace().id;
    },
    get isOffline() {
      return phone.manager.connection.getState().isOffline;
    },
    get hasCrashed() {
      return run.remainingWriteCount < 0;
    },

    async launch() {
      run = { remainingWriteCount: Infinity };
      const launchedAtMs = performance.now();
      phone.manager = createSessionManager({
        deviceAdapters: createKillableAdapters(deviceAdapters, run),
        createApiClient: (options) => createApiClient({ ...options, baseUrl: apiUrl }),
        openLiveConnection: (options) => openLiveConnection({ ...options, baseUrl: apiUrl }),
        time: {
          getWallMs: () => Date.now() + phone.clockSkewMs,
          getMonotonicMs: () => performance.now() - launchedAtMs,
        },
      });
      await phone.manager.load();
    },

    quit: () => phone.manager.close(),

    /** Lets `writeCount` more keys or files be written, and fails every write after that. */
    crashAfterWrites(writeCount) {
      run.remainingWriteCount = Math.min(run.remainingWriteCount, writeCount);
    },

    /** Kills the process without letting it write, and launches it again. */
    async restart() {
      phone.crashAfterWrites(-1);
      await phone.quit();
      await phone.launch();
    },

    async signIn(login, workspaceId) {
      await phone.manager.signIn(login);
      if (workspaceId) await phone.session.account.saveOpenWorkspaceId(workspaceId);
      await phone.sync();
    },

    sync: async () => phone.session?.engine.syncNow(),
    getRecord: (id) => phone.session.records.getWorkspaceView(phone.workspaceId).recordsById.get(id) ?? null,
    listMeasurements: () => phone.session.records.getWorkspaceView(phone.workspaceId).measurement,
    listLostEdits: () => phone.session.lostEdits.listValues(),
    countUnsent: () => phone.session.records.countUnsentEntries(),
    create: (fields) => phone.session.actions.createMeasurement(phone.workspaceId, { ...MANUAL_BOX, ...fields }),
    update: (id, fields) => phone.session.actions.updateMeasurement(phone.getRecord(id), fields),
    delete: (id) => phone.session.actions.deleteMeasurement(phone.getRecord(id)),

    /** Stores a photo as the photo field does, and resolves to the local photo. */
    async takePhoto(bytes) {
      const id = deviceAdapters.createId();
      const path = await phone.session.media.storePhotoFile(`file:///cache/${id}.jpg`, id);
      if (bytes) await deviceAdapters.files.writeBytes(path, bytes);
      return { id, path, fileKey: null, takenAt: new Date().toISOString(), imported: false, width: 4, height: 3 };
    },

    submitInspection({ photos, ...fields }) {
      const items = [{ type: "crushed", severity: "severe", responsibleParty: "carrier", photos }];
      return phone.session.actions.submitInspection(phone.workspaceId, { shipmentRef: "SHP-1001", items, ...fields });
    },
  };
  return phone;
}
