import { createMeasurementSummary } from "@cubemark/common/measurements";
import { encodePly } from "@cubemark/common/snapshot/ply";

import { createAccount, createMeasurement } from "../support/accounts.js";
import { createImageBytes, expect, test as phoneTest } from "./phones.js";

const test = phoneTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from this pattern.
  account: async ({}, provide) => provide(await createAccount()),
  phone: async ({ account, openPhone }, provide) => provide(await openPhone(account, account.personalWorkspace)),
});

async function setMediaFaults(phone, faults) {
  const response = await fetch(`${process.env.E2E_API_URL}/dev/media-faults`, {
    method: "PUT",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify({ workspaceId: phone.workspaceId, ...faults }),
  });
  expect(response.status).toBe(204);
}

// Each `sync` skips the backoff, so it makes one attempt.
async function syncUntilSettled(phone, id) {
  await expect
    .poll(
      async () => {
        await phone.sync();
        return phone.getRecord(id).syncState;
      },
      { intervals: [10], timeout: 60_000 },
    )
    .not.toBe("queued");
  return phone.getRecord(id);
}

test("a photo and a snapshot reach another phone unchanged", async ({ account, phone, openPhone }) => {
  const [imageBytes, modelBytes] = [createImageBytes(), encodePly(new Float32Array([0, 0.1, 0.2]))];
  const modelPath = await phone.session.media.storeModelFile(modelBytes, "snapshot");
  const { id } = await phone.create({ photos: [await phone.takePhoto(imageBytes)], modelPath });
  await phone.sync();

  const otherPhone = await openPhone(account, account.personalWorkspace);
  const record = otherPhone.getRecord(id);
  expect(await otherPhone.session.media.readModelBytes(record)).toEqual(modelBytes);
  expect(Buffer.from(await account.api.downloadMedia(record.photos[0].fileKey))).toEqual(imageBytes);
});

test("the photos of a report that has synced open offline", async ({ phone }) => {
  const photo = await phone.takePhoto(createImageBytes());
  const { id } = await phone.submitInspection({ photos: [photo] });
  await phone.sync();
  phone.proxy.goOffline();
  await phone.restart();

  const { syncState, items } = phone.getRecord(id);
  expect(syncState).toBe("synced");
  expect(await phone.session.media.getPhotoUri(items[0].photos[0], "report")).toContain(photo.path);
});

test("an upload that fails five times succeeds on its fifth retry", async ({ phone }) => {
  await setMediaFaults(phone, { failureCount: 5 });
  const { id } = await phone.create({ photos: [await phone.takePhoto(createImageBytes())] });
  expect(await syncUntilSettled(phone, id)).toMatchObject({ syncState: "synced" });
});

test("an upload that fails six times waits for the operator's retry", async ({ phone }) => {
  await setMediaFaults(phone, { failureCount: 6 });
  const { id } = await phone.create({ photos: [await phone.takePhoto(createImageBytes())] });
  expect(await syncUntilSettled(phone, id)).toMatchObject({
    syncError: { code: "upload_failed" },
    photos: [{ uploadState: "failed" }],
  });

  await phone.session.actions.retryRecord(id);
  expect(await syncUntilSettled(phone, id)).toMatchObject({
    syncState: "synced",
    photos: [{ uploadState: "uploaded" }],
  });
});

test("other members' records arrive during a slow upload", async ({ account, phone }) => {
  await setMediaFaults(phone, { delayMs: 1000 });
  let releaseUpload;
  const uploadGate = new Promise((resolve) => (releaseUpload = resolve));
  phone.proxy.selectFault = ({ url }) => (url === "/media" ? uploadGate : null);
  const { id } = await phone.create({ photos: [await phone.takePhoto(createImageBytes())] });
  const otherRecord = await createMeasurement(account, account.personalWorkspace);
  phone.deviceAdapters.network.emitChange();

  await expect.poll(() => phone.getRecord(otherRecord.id)).not.toBeNull();
  expect(phone.getRecord(id).syncState).toBe("queued");
  releaseUpload();
  expect(await syncUntilSettled(phone, id)).toMatchObject({ syncState: "synced" });
});

test("a file that the server refuses marks the record, and removing the photo sends it", async ({ phone }) => {
  const { id } = await phone.create({ photos: [await phone.takePhoto(Buffer.from("not an image"))] });
  expect(await syncUntilSettled(phone, id)).toMatchObject({ syncError: { code: "unsupported_media", status: 422 } });

  await phone.update(id, { photos: [] });
  expect(await syncUntilSettled(phone, id)).toMatchObject({ syncState: "synced", photos: [] });
});

test("a file whose key the server does not know is uploaded again", async ({ account, phone }) => {
  const photo = { ...(await phone.takePhoto(createImageBytes())), fileKey: phone.deviceAdapters.createId() };
  const { id } = await phone.submitInspection({ photos: [photo] });
  await syncUntilSettled(phone, id);

  const [storedPhoto] = (await account.api.getInspection(id)).items[0].photos;
  expect(storedPhoto).toMatchObject({ id: photo.id, width: 4, height: 3 });
  expect(storedPhoto.fileKey).not.toBe(photo.fileKey);
});

test("an offline inspection follows its measurement and is linked to it", async ({ account, phone }) => {
  phone.proxy.goOffline();
  const measurement = await phone.create({ photos: [await phone.takePhoto(createImageBytes())] });
  const link = { measurementId: measurement.id, measurementSummary: createMeasurementSummary(measurement) };
  const { id } = await phone.submitInspection({ ...link, photos: [await phone.takePhoto(createImageBytes())] });
  await setMediaFaults(phone, { failureCount: 4 });
  phone.proxy.goOnline();
  await syncUntilSettled(phone, id);

  expect(await account.api.getInspection(id)).toMatchObject({ measurementId: measurement.id });
  expect(phone.getRecord(measurement.id).hasDamage).toBe(true);
});

test("an inspection of a refused measurement arrives unlinked, with its summary", async ({ account, phone }) => {
  phone.proxy.goOffline();
  const measurement = await phone.create({ branchId: phone.deviceAdapters.createId() });
  const link = { measurementId: measurement.id, measurementSummary: createMeasurementSummary(measurement) };
  const { id } = await phone.submitInspection({ ...link, photos: [await phone.takePhoto(createImageBytes())] });
  phone.proxy.goOnline();
  await syncUntilSettled(phone, id);

  expect(phone.getRecord(measurement.id).syncError.code).toBe("unknown_branch");
  expect(await account.api.getInspection(id)).toMatchObject({
    measurementId: null,
    measurementSummary: { id: measurement.id, chargeableWeightKg: 12 },
  });
});

test("a correction that shares the original's photos is linked after both were queued", async ({ account, phone }) => {
  phone.proxy.goOffline();
  const original = await phone.submitInspection({ photos: [await phone.takePhoto(createImageBytes())] });
  const photos = original.items[0].photos.map((photo) => ({ ...photo, id: phone.deviceAdapters.createId() }));
  const correction = await phone.submitInspection({ correctsInspectionId: original.id, photos });
  phone.proxy.goOnline();
  await syncUntilSettled(phone, correction.id);

  expect((await account.api.getInspection(original.id)).correctionIds).toEqual([correction.id]);
});
