import { buildMeasurement } from "../../../testing/fixtures.js";
import { advanceTime, NOW_MS, startStubPhone } from "../../../testing/stubPhone.js";

const rejectCall = () => Promise.reject(new Error("The storage call failed"));

function findKey(phone, fragment) {
  return [...phone.deviceAdapters.keyValueStore.values.keys()].find((key) => key.includes(fragment));
}

/** Rejects each later write that would make `store` larger than it is now. */
function limitToCurrentSize(store) {
  const getSize = (values) => [...values].flat().join("").length;
  const maxSize = getSize(store.values);
  const { setItem } = store;
  store.setItem = (key, text) =>
    getSize(new Map(store.values).set(key, text)) > maxSize ? rejectCall() : setItem(key, text);
}

async function startOffline(serverOptions) {
  const setup = await startStubPhone(serverOptions);
  setup.server.isOffline = true;
  return { ...setup, store: setup.phone.deviceAdapters.keyValueStore };
}

describe("records", () => {
  test("creates, edits and deletions survive an offline cold start", async () => {
    const [edited, deleted] = [buildMeasurement(), buildMeasurement()];
    const { phone } = await startOffline({ measurements: [edited, deleted] });
    await advanceTime(1000);
    const created = await phone.create();
    await phone.update(edited.id, { heightCm: 60 });
    await phone.delete(deleted.id);
    await phone.restart();

    expect(phone.countUnsent()).toBe(3);
    expect(phone.listMeasurements()).toMatchObject([
      { id: created.id, syncState: "queued", dimWeightKg: 12 },
      { id: edited.id, syncState: "queued", dimWeightKg: 24, editedAfterCapture: true },
    ]);
  });

  test("saving a record writes one key, named by user and workspace", async () => {
    const { phone, server, store } = await startOffline({ measurements: [buildMeasurement()] });
    const setItem = jest.spyOn(store, "setItem");
    const { id } = await phone.create();
    expect(setItem.mock.calls.map(([key]) => key)).toEqual([
      `cubemark/${server.user.id}/record/${phone.workspaceId}/${id}`,
    ]);
  });

  test("with full storage a save rejects, shows an error and changes nothing", async () => {
    const { phone, store } = await startOffline();
    jest.spyOn(store, "setItem").mockImplementationOnce(rejectCall);
    await expect(phone.create()).rejects.toMatchObject({ code: "device_storage_full" });
    expect(phone.listMeasurements()).toEqual([]);
    expect(phone.session.partition.state.getState().storageError.code).toBe("device_storage_full");

    await phone.create();
    expect(phone.session.partition.state.getState().storageError).toBeNull();
  });

  test("a queue that has filled the storage is still sent", async () => {
    const { phone, server, store } = await startOffline();
    await phone.create({ photos: [await phone.takePhoto()] });
    await phone.create();
    limitToCurrentSize(store);
    server.isOffline = false;
    await advanceTime(60_000);

    expect(server.measurements.size).toBe(2);
    expect(phone.countUnsent()).toBe(0);
  });

  test.each(["getItem", "getAllKeys", "multiGet"])("a failing %s is an error, not an empty store", async (method) => {
    const { phone, store } = await startOffline();
    await phone.create();
    const spy = jest.spyOn(store, method).mockImplementation(rejectCall);
    await phone.restart();
    expect(phone.state.status).toBe("storageError");

    spy.mockRestore();
    await phone.restart();
    expect(phone.countUnsent()).toBe(1);
  });

  test("a corrupt value is reported and kept with its files, and the other records load", async () => {
    const { phone, store } = await startOffline();
    const photo = await phone.takePhoto();
    const corruptKey = findKey(phone, (await phone.create({ photos: [photo] })).id);
    await phone.create();
    store.values.set(corruptKey, '{"id":');
    await phone.restart();
    await phone.create();

    expect(phone.listMeasurements()).toHaveLength(2);
    expect(phone.session.partition.state.getState().storageError.code).toBe("storage_unreadable");
    expect(store.values.get(corruptKey)).toBe('{"id":');
    expect(await phone.deviceAdapters.files.hasFile(photo.path)).toBe(true);
  });

  test("a store of another format version is left untouched", async () => {
    const { phone, store } = await startOffline();
    store.values.set("cubemark/version", "2");
    const storedValues = new Map(store.values);
    await phone.restart();

    expect(phone.state).toMatchObject({ status: "storageError", error: { code: "storage_version" } });
    expect(store.values).toEqual(storedValues);
  });
});

describe("a crash between any two writes of a sync", () => {
  async function syncWithCrash(writeCount) {
    const [edited, conflicting, deleted, remotelyDeleted] = Array.from({ length: 4 }, () => buildMeasurement());
    const { phone, server } = await startOffline({ measurements: [edited, conflicting, deleted, remotelyDeleted] });
    await phone.create({ photos: [await phone.takePhoto(), await phone.takePhoto()] });
    await phone.update(edited.id, { notes: "edited" });
    await phone.update(conflicting.id, { notes: "earlier" });
    await phone.delete(deleted.id);
    server.saveMeasurement({ id: conflicting.id, notes: "later", updatedAt: new Date(NOW_MS + 1).toISOString() });
    server.saveMeasurement({ id: remotelyDeleted.id, deleted: true });
    server.saveMeasurement(buildMeasurement({ notes: "remote" }));
    server.isOffline = false;

    phone.crashAfterWrites(writeCount);
    await phone.sync();
    const { hasCrashed } = phone;
    await phone.restart();
    await phone.sync();
    await phone.quit().then(phone.launch);
    return { phone, server, hasCrashed };
  }

  test("loses and duplicates nothing", async () => {
    let writeCount = 0;
    for (let hasCrashed = true; hasCrashed; writeCount += 1) {
      const { phone, server, ...outcome } = await syncWithCrash(writeCount);
      const summarize = (records) => records.map(({ notes, photos }) => `${notes} ${photos.length}`).sort();
      const expectedRecords = ["edited 0", "later 0", "null 2", "remote 0"];
      expect(summarize(phone.listMeasurements())).toEqual(expectedRecords);
      expect(summarize([...server.measurements.values()].filter((record) => !record.deleted))).toEqual(expectedRecords);
      expect(phone.countUnsent()).toBe(0);
      expect(phone.listLostEdits()).toHaveLength(1);
      await phone.quit();
      hasCrashed = outcome.hasCrashed;
    }
    expect(writeCount).toBeGreaterThan(10);
  });
});

describe("drafts", () => {
  async function startWithScope() {
    const setup = await startOffline();
    return { ...setup, scope: { workspaceId: setup.phone.workspaceId, kind: "inspection" } };
  }

  test("typing is written once, within 500 ms, and survives the app being killed", async () => {
    const { phone, store, scope } = await startWithScope();
    const setItem = jest.spyOn(store, "setItem");
    for (const notes of ["w", "we", "wet"]) phone.session.drafts.saveDraft(scope, { id: "draft", notes });
    await advanceTime(500);
    await phone.restart();

    expect(setItem).toHaveBeenCalledTimes(1);
    expect(phone.session.drafts.getDraft(scope, "draft").notes).toBe("wet");
  });

  test("leaving the foreground writes a draft at once", async () => {
    const { phone, scope } = await startWithScope();
    phone.session.drafts.saveDraft(scope, { id: "draft" });
    phone.deviceAdapters.network.emitChange();
    await advanceTime(0);
    await phone.restart();
    expect(phone.session.drafts.getDraft(scope, "draft")).not.toBeNull();
  });

  test("a failed write is reported and repeated", async () => {
    const { phone, store, scope } = await startWithScope();
    jest.spyOn(store, "setItem").mockImplementationOnce(rejectCall);
    phone.session.drafts.saveDraft(scope, { id: "draft" });
    await advanceTime(500);
    expect(phone.session.partition.state.getState().storageError.code).toBe("device_storage_full");

    await advanceTime(5000);
    expect(findKey(phone, "/draft/")).toBeDefined();
  });

  test("discarding deletes a draft's files, except those that a record shares", async () => {
    const { phone, scope } = await startWithScope();
    const [sharedPhoto, ownPhoto] = [await phone.takePhoto(), await phone.takePhoto()];
    await phone.submitInspection({ photos: [sharedPhoto] });
    phone.session.drafts.saveDraft(scope, { id: "correction", items: [{ photos: [sharedPhoto, ownPhoto] }] });
    await phone.session.drafts.discardDraft(scope, "correction");

    expect([...phone.deviceAdapters.files.contents.keys()]).toEqual([sharedPhoto.path]);
    expect(findKey(phone, "/draft/")).toBeUndefined();
  });

  test("the draft of a measurement that was saved just before a crash is not offered again", async () => {
    const { phone } = await startOffline();
    const scope = { workspaceId: phone.workspaceId, kind: "measurement" };
    const { id } = await phone.create();
    phone.session.drafts.saveDraft(scope, { id });
    await phone.session.drafts.flushDrafts();
    await phone.restart();
    expect(phone.session.drafts.getDraft(scope, id)).toBeNull();
  });

  test("the draft of an unfinished edit survives a restart", async () => {
    const { phone } = await startOffline();
    const scope = { workspaceId: phone.workspaceId, kind: "measurement" };
    const editedRecord = await phone.create();
    phone.session.drafts.saveDraft(scope, { id: editedRecord.id, editedRecord });
    await phone.session.drafts.flushDrafts();
    await phone.restart();
    expect(phone.session.drafts.getDraft(scope, editedRecord.id)).not.toBeNull();
  });

  test("a draft that was submitted just before a crash is not offered again", async () => {
    const { phone, scope } = await startWithScope();
    const { id } = await phone.submitInspection({ photos: [await phone.takePhoto()] });
    phone.session.drafts.saveDraft(scope, { id });
    await phone.session.drafts.flushDrafts();
    await phone.restart();
    expect(phone.session.drafts.getDraft(scope, id)).toBeNull();
  });
});
