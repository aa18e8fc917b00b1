import { buildMeasurement } from "../../../testing/fixtures.js";
import { advanceTime, holdRequests, HOUR_MS, NOW_MS, startStubPhone } from "../../../testing/stubPhone.js";

const YEAR_MS = 365 * 24 * HOUR_MS;
const OFFLINE_STEP_MS = 120_000;
const EDIT_TIME = new Date(NOW_MS + OFFLINE_STEP_MS).toISOString();

/** Edits a record at `EDIT_TIME`, in the middle of an offline period, and resolves to the time the server got. */
async function editOffline({ knownSkewMs = 0, beforeEdit, afterEdit }) {
  const measurement = buildMeasurement();
  const { phone, server } = await startStubPhone({ measurements: [measurement] });
  phone.clockSkewMs = knownSkewMs;
  await phone.sync();
  server.isOffline = true;
  await advanceTime(OFFLINE_STEP_MS);
  await beforeEdit?.(phone);
  await phone.update(measurement.id, { notes: "dented" });
  await afterEdit?.(phone);
  await advanceTime(OFFLINE_STEP_MS);
  server.isOffline = false;
  await phone.sync();
  return server.measurements.get(measurement.id).updatedAt;
}

describe.each([-HOUR_MS, -60_000, 60_000, YEAR_MS])(
  "an edit keeps its true time with a clock error of %i ms",
  (skewMs) => {
    const setWrongClock = (phone) => (phone.clockSkewMs = skewMs);

    test("that was measured before going offline", async () => {
      expect(await editOffline({ knownSkewMs: skewMs })).toBe(EDIT_TIME);
    });

    test("that was measured before an offline restart", async () => {
      expect(await editOffline({ knownSkewMs: skewMs, beforeEdit: (phone) => phone.restart() })).toBe(EDIT_TIME);
    });

    test("that arose offline, before the edit", async () => {
      expect(await editOffline({ beforeEdit: setWrongClock })).toBe(EDIT_TIME);
    });

    test("that arose offline, after the edit", async () => {
      expect(await editOffline({ afterEdit: setWrongClock })).toBe(EDIT_TIME);
    });

    test("that was corrected between the edit and a restart", async () => {
      async function afterEdit(phone) {
        phone.clockSkewMs = 0;
        await phone.restart();
      }
      expect(await editOffline({ knownSkewMs: skewMs, afterEdit })).toBe(EDIT_TIME);
    });
  },
);

test("a measurement made on a clock that is a year fast is captured today", async () => {
  const { phone, server } = await startStubPhone();
  server.isOffline = true;
  phone.clockSkewMs = YEAR_MS;
  const { id } = await phone.create({ capturedAt: new Date(NOW_MS + YEAR_MS - 5000).toISOString() });
  server.isOffline = false;
  await phone.sync();
  expect(Date.parse(server.measurements.get(id).capturedAt)).toBe(NOW_MS - 5000);
});

test("a slow upload does not distort the offset", async () => {
  const { phone, server } = await startStubPhone();
  const releaseRequests = holdRequests(server, "POST /media");
  await phone.create({ photos: [await phone.takePhoto()] });
  await advanceTime(90_000);
  releaseRequests();
  await advanceTime(0);
  expect(phone.manager.clock.getOffsetMs()).toBe(0);
});
