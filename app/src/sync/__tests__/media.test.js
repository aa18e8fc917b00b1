import { buildMeasurement, buildPhoto } from "../../../testing/fixtures.js";
import { advanceTime, failWith, holdRequests, loseResponse, startStubPhone } from "../../../testing/stubPhone.js";
import { MAX_RETAINED_FILE_COUNT } from "../cacheLimits.js";
import { MAX_DOWNLOAD_BYTE_COUNT } from "../mediaStore.js";

const UPLOAD_ROUTE = "POST /media";
const DOWNLOAD_ROUTE = "GET /media/:id";

const listPaths = (phone) => [...phone.deviceAdapters.files.contents.keys()];

async function createWithPhotos(phone, photoCount) {
  const photos = await Promise.all(Array.from({ length: photoCount }, () => phone.takePhoto()));
  return phone.create({ photos });
}

describe("uploads", () => {
  test("a failing upload is retried five times with backoff, then marks the record", async () => {
    const { phone, server } = await startStubPhone();
    const attemptTimes = [];
    server.routes[UPLOAD_ROUTE] = failWith(500, "internal_error", () => attemptTimes.push(Date.now()));
    const { id } = await createWithPhotos(phone, 1);
    await advanceTime(600_000);

    expect(attemptTimes.map((timeMs) => (timeMs - attemptTimes[0]) / 1000)).toEqual([0, 1, 3, 7, 15, 31]);
    expect(phone.getRecord(id)).toMatchObject({
      syncError: { code: "upload_failed" },
      photos: [{ uploadState: "failed" }],
    });
  });

  test("attempts that do not reach the server do not count", async () => {
    const { phone, server } = await startStubPhone();
    server.routes[UPLOAD_ROUTE] = () => Promise.reject(new Error("connection reset"));
    const { id } = await createWithPhotos(phone, 1);
    await advanceTime(600_000);

    expect(server.listRequests(UPLOAD_ROUTE).length).toBeGreaterThan(6);
    expect(phone.getRecord(id).syncState).toBe("queued");
  });

  test("each photo has its own five retries", async () => {
    const { phone, server } = await startStubPhone();
    let attemptCount = 0;
    server.routes[UPLOAD_ROUTE] = failWith(500, "internal_error", () => ++attemptCount % 5 !== 0);
    const { id } = await createWithPhotos(phone, 3);
    await advanceTime(600_000);
    expect(phone.getRecord(id).syncState).toBe("synced");
  });

  test("retrying an inspection also retries its measurement, which is sent first", async () => {
    const { phone, server } = await startStubPhone();
    server.routes[UPLOAD_ROUTE] = failWith(507, "storage_full");
    const measurement = await createWithPhotos(phone, 1);
    const { id } = await phone.submitInspection({ measurementId: measurement.id, photos: [await phone.takePhoto()] });
    await advanceTime(600_000);
    delete server.routes[UPLOAD_ROUTE];
    await phone.session.actions.retryRecord(id);
    await advanceTime(0);
    expect(server.measurements.get(measurement.id).sequence).toBeLessThan(server.inspections.get(id).sequence);
  });

  test("an uploaded photo is not uploaded again after a restart", async () => {
    const { phone, server } = await startStubPhone();
    server.routes["POST /measurements"] = loseResponse;
    await createWithPhotos(phone, 2);
    await advanceTime(0);
    delete server.routes["POST /measurements"];
    await phone.restart();
    await phone.sync();

    expect(phone.countUnsent()).toBe(0);
    expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
  });

  test("a file that the server removed before the record arrived is uploaded again", async () => {
    const { phone, server } = await startStubPhone();
    const releaseRequests = holdRequests(server, "POST /measurements");
    const { id } = await createWithPhotos(phone, 1);
    await advanceTime(0);
    server.fileKeys.clear();
    releaseRequests();
    await advanceTime(0);

    expect(phone.getRecord(id).syncState).toBe("synced");
    expect(server.listRequests(UPLOAD_ROUTE)).toHaveLength(2);
  });

  test("a key that stays unknown refuses the record instead of looping", async () => {
    const { phone, server } = await startStubPhone();
    server.routes["POST /measurements"] = failWith(422, "unknown_file_key");
    const { id } = await createWithPhotos(phone, 1);
    await advanceTime(60_000);
    expect(phone.getRecord(id).syncError.code).toBe("unknown_file_key");
  });

  test("a missing photo refuses the record, so that it never arrives without it unnoticed", async () => {
    const { phone } = await startStubPhone();
    const photo = await phone.takePhoto();
    await phone.deviceAdapters.files.deleteFile(photo.path);
    const { id } = await phone.create({ photos: [photo] });
    await advanceTime(0);
    expect(phone.getRecord(id).syncError.code).toBe("file_missing");
  });

  test("a missing snapshot does not block the measurement", async () => {
    const { phone } = await startStubPhone();
    const { id } = await phone.create({ modelPath: "users/missing.ply" });
    await advanceTime(0);
    expect(phone.getRecord(id)).toMatchObject({ syncState: "synced", modelFileKey: null });
  });

  test("the operator is told that the server rejected a snapshot", async () => {
    const { phone, server } = await startStubPhone();
    server.routes[UPLOAD_ROUTE] = failWith(422, "unsupported_media");
    const modelPath = await phone.session.media.storeModelFile(new Uint8Array(1), "snapshot");
    const { id } = await phone.create({ reference: "PO-1", modelPath });
    await advanceTime(0);
    expect(phone.listLostEdits()).toMatchObject([{ measurementId: id, title: "PO-1", code: "snapshot_unusable" }]);
  });

  test("a record that was deleted before it was sent uploads nothing and leaves no file", async () => {
    const { phone, server } = await startStubPhone();
    server.isOffline = true;
    await phone.delete((await createWithPhotos(phone, 2)).id);
    server.isOffline = false;
    await phone.sync();

    expect(server.listRequests(UPLOAD_ROUTE)).toEqual([]);
    expect(listPaths(phone)).toEqual([]);
  });
});

describe("local files", () => {
  test("the photos of a synced record open offline", async () => {
    const { phone, server } = await startStubPhone();
    const { id, photos } = await createWithPhotos(phone, 1);
    await phone.sync();
    server.isOffline = true;
    await phone.restart();
    expect(await phone.session.media.getPhotoUri(phone.getRecord(id).photos[0])).toContain(photos[0].path);
  });

  test("beyond the bound only the files of the oldest acknowledged records are deleted", async () => {
    const { phone, server } = await startStubPhone();
    server.routes["POST /measurements"] = failWith(403, "forbidden");
    const refused = await createWithPhotos(phone, 1);
    await advanceTime(1000);
    delete server.routes["POST /measurements"];
    const oldest = await createWithPhotos(phone, 1);
    await advanceTime(1000);
    for (let count = 0; count < MAX_RETAINED_FILE_COUNT; count += 10) await createWithPhotos(phone, 10);
    await phone.sync();

    expect(listPaths(phone)).toHaveLength(MAX_RETAINED_FILE_COUNT + 1);
    expect(listPaths(phone)).toContain(refused.photos[0].path);
    expect(phone.getRecord(oldest.id).photos).toMatchObject([{ path: null, uploadState: "uploaded" }]);
  });

  test("a launch deletes the files that no record or draft refers to", async () => {
    const { phone, server } = await startStubPhone();
    server.isOffline = true;
    const { photos } = await createWithPhotos(phone, 1);
    const draftPhoto = await phone.takePhoto();
    const scope = { workspaceId: phone.workspaceId, kind: "inspection" };
    phone.session.drafts.saveDraft(scope, { id: "draft", items: [{ photos: [draftPhoto] }] });
    await phone.takePhoto();
    await advanceTime(500);
    await phone.restart();
    expect(listPaths(phone)).toEqual([photos[0].path, draftPhoto.path]);
  });

  test("a form cannot delete a file that a queued record refers to", async () => {
    const { phone, server } = await startStubPhone();
    server.isOffline = true;
    const { photos } = await createWithPhotos(phone, 1);
    await phone.session.deleteLocalFile(photos[0].path);
    expect(listPaths(phone)).toEqual([photos[0].path]);
  });

  test("a full disk rejects with an error that users can be shown", async () => {
    const { phone } = await startStubPhone();
    phone.deviceAdapters.files.importFile = () => Promise.reject(new Error("ENOSPC"));
    await expect(phone.takePhoto()).rejects.toMatchObject({ code: "device_storage_full" });
  });
});

describe("downloads", () => {
  test("a photo is downloaded once and then opens offline", async () => {
    const photo = buildPhoto();
    const { phone, server } = await startStubPhone({ measurements: [buildMeasurement({ photos: [photo] })] });
    const getUri = () => phone.session.media.getPhotoUri(photo, "thumbnail");
    const [uri] = await Promise.all([getUri(), getUri()]);
    server.isOffline = true;
    await phone.restart();

    expect(await getUri()).toBe(uri);
    expect(server.listRequests(DOWNLOAD_ROUTE)).toHaveLength(1);
  });

  test("a photo that is neither local nor reachable rejects", async () => {
    const { phone, server } = await startStubPhone();
    server.isOffline = true;
    await expect(phone.session.media.getPhotoUri(buildPhoto())).rejects.toMatchObject({ code: "unreachable" });
  });

  test("the least recently used download is evicted at the byte bound", async () => {
    const { phone, server } = await startStubPhone();
    server.routes[DOWNLOAD_ROUTE] = () => new ArrayBuffer(MAX_DOWNLOAD_BYTE_COUNT / 2);
    const [first, second, third] = [buildPhoto(), buildPhoto(), buildPhoto()];
    for (const photo of [first, second, first, third]) await phone.session.media.getPhotoUri(photo);
    expect(listPaths(phone)).toEqual([first, third].map(({ fileKey }) => expect.stringContaining(fileKey)));
  });
});
