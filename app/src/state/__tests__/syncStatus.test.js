import { act } from "@testing-library/react-native";

import { buildDamageItem, buildMeasurement, buildPhoto } from "../../../testing/fixtures.js";
import { flushUpdates, renderAppHook } from "../../../testing/renderApp.js";
import { MANUAL_BOX } from "../../../testing/simulatedPhone.js";
import { useMeasurement } from "../measurements.js";
import { useSyncActions, useSyncQueue, useSyncStatus } from "../syncStatus.js";

const [deleted, damaged] = [buildMeasurement(), buildMeasurement()];

async function queueRecords({ actions, media, records, workspaceId }) {
  async function storePhoto() {
    const photo = buildPhoto({ fileKey: null });
    return { ...photo, path: await media.storePhotoFile("file:///cache/photo.jpg", photo.id) };
  }
  const record = await actions.createMeasurement(workspaceId, {
    ...MANUAL_BOX,
    photos: [await storePhoto(), await storePhoto()],
  });
  await actions.deleteMeasurement(records.getRecord(deleted.id));
  const items = [buildDamageItem({ photos: [await storePhoto()] })];
  await actions.submitInspection(workspaceId, { shipmentRef: "SHP-1", measurementId: damaged.id, items });
  await actions.updateMeasurement(record, { notes: "dented" });
}

function renderOffline(useHook) {
  return renderAppHook(useHook, { measurements: [deleted, damaged], isOffline: true, prepare: queueRecords });
}

test("the status counts records, not their files or edits, and clears after a sync", async () => {
  const { result, server } = await renderOffline(() => ({ ...useSyncStatus(), ...useSyncActions() }));
  expect(result.current).toMatchObject({ isOffline: true, queuedCount: 3, refusedCount: 0 });

  server.isOffline = false;
  await act(() => result.current.syncNow());
  await flushUpdates();
  expect(result.current).toMatchObject({ isOffline: false, isSyncing: false, queuedCount: 0 });
});

test("the queue lists each record once, oldest first", async () => {
  const { result } = await renderOffline(useSyncQueue);
  expect(result.current).toMatchObject([
    { kind: "measurement", action: "create", state: "waiting", pendingFileCount: 2, record: { notes: "dented" } },
    { kind: "measurement", action: "delete", record: { id: deleted.id } },
    { kind: "inspection", action: "create", pendingFileCount: 1 },
  ]);
});

test("a measurement has damage as soon as its inspection is queued", async () => {
  const { result } = await renderOffline(() => useMeasurement(damaged.id));
  expect(result.current.measurement.hasDamage).toBe(true);
});
