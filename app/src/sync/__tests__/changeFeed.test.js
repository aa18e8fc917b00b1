import { buildInspection, buildMeasurement, buildWorkspace, createTestId } from "../../../testing/fixtures.js";
import { advanceTime, failWith, HOUR_MS, NOW_MS, startStubPhone } from "../../../testing/stubPhone.js";
import { MAX_CACHED_RECORD_COUNT, MAX_PARTITION_BYTE_COUNT } from "../cacheLimits.js";
import { getTodayTotals } from "../todayTotals.js";

const UPDATE_ROUTE = "PATCH /measurements/:id";

/** The records are one second apart, the newest last. */
function buildMeasurements(count, fields) {
  return Array.from({ length: count }, (_, index) =>
    buildMeasurement({ capturedAt: new Date(Date.now() - (count - index) * 1000).toISOString(), ...fields }),
  );
}

async function receiveMeasurements({ phone, server }, count, fields) {
  await advanceTime(count * 1000);
  const measurements = buildMeasurements(count, fields).map(server.saveMeasurement);
  await phone.sync();
  return measurements;
}

function getTotals(phone, todayDate = "2027-01-11") {
  const { remainder } = phone.session.feeds.getValue(phone.workspaceId);
  const { timeZone } = phone.session.account.getOpenWorkspace();
  return getTodayTotals({ measurements: phone.listMeasurements(), remainder, todayDate, timeZone });
}

describe("pulling", () => {
  test("a live signal brings other members' records, edits and deletions", async () => {
    const [edited, deleted] = buildMeasurements(2);
    const { phone, server, live } = await startStubPhone({ measurements: [edited, deleted] });
    server.saveMeasurement({ id: edited.id, notes: "dented" });
    server.saveMeasurement({ id: deleted.id, deleted: true });
    const inspection = server.saveInspection(buildInspection());
    live.options.onSequence(inspection.sequence);
    await advanceTime(250);

    expect(phone.listMeasurements()).toMatchObject([{ id: edited.id, notes: "dented" }]);
    expect(phone.getRecord(inspection.id).syncState).toBe("synced");
  });

  test("a heartbeat without a change makes no request", async () => {
    const { server, live } = await startStubPhone({ measurements: buildMeasurements(1) });
    live.options.onSequence(1);
    await advanceTime(60_000);
    expect(server.requests).toEqual([]);
  });

  test("a changed setting arrives with the next signal", async () => {
    const { phone, server, live } = await startStubPhone();
    server.workspaces = [buildWorkspace({ dimDivisor: 6000 })];
    live.options.onSequence(server.advanceSequence());
    await advanceTime(250);
    expect(phone.session.account.getOpenWorkspace().dimDivisor).toBe(6000);
  });

  test("a pull that keeps failing backs off, although other requests succeed", async () => {
    const { phone, server } = await startStubPhone();
    server.routes["GET /changes"] = () => Promise.reject(new Error("bad gateway"));
    await phone.sync();
    await advanceTime(60_000);
    expect(server.listRequests("GET /changes").length).toBeLessThan(10);
  });

  test("an unsent edit stays on top of a version that a pull brings", async () => {
    const [measurement] = buildMeasurements(1);
    const { phone, server } = await startStubPhone({ measurements: [measurement] });
    server.routes[UPDATE_ROUTE] = failWith(500, "internal_error");
    await phone.update(measurement.id, { lengthCm: 100 });
    server.saveMeasurement({ id: measurement.id, widthCm: 20 });
    await phone.sync();
    expect(phone.getRecord(measurement.id)).toMatchObject({
      lengthCm: 100,
      widthCm: 20,
      dimWeightKg: 12,
      syncState: "queued",
    });
  });

  test("a deletion that a pull brings does not drop an unsent edit", async () => {
    const [measurement] = buildMeasurements(1);
    const { phone, server } = await startStubPhone({ measurements: [measurement] });
    server.routes[UPDATE_ROUTE] = failWith(500, "internal_error");
    await phone.update(measurement.id, { notes: "dented" });
    server.saveMeasurement({ id: measurement.id, deleted: true });
    await phone.sync();
    expect(phone.getRecord(measurement.id)).toMatchObject({ notes: "dented", syncState: "queued" });
  });

  test("a pull does not bring back a record whose deletion is unsent", async () => {
    const [measurement] = buildMeasurements(1);
    const { phone, server } = await startStubPhone({ measurements: [measurement] });
    server.routes["DELETE /measurements/:id"] = failWith(500, "internal_error");
    await phone.delete(measurement.id);
    server.saveMeasurement({ id: measurement.id, notes: "dented" });
    await phone.sync();
    expect(phone.listMeasurements()).toEqual([]);
  });

  test("the notice of a lost edit survives a restart until it is dismissed", async () => {
    const [measurement] = buildMeasurements(1, { reference: "PO-1" });
    const { phone, server } = await startStubPhone({ measurements: [measurement] });
    server.saveMeasurement({ id: measurement.id, notes: "later", updatedAt: new Date(NOW_MS + 1).toISOString() });
    await phone.update(measurement.id, { notes: "earlier" });
    await phone.sync();
    await phone.restart();
    expect(phone.listLostEdits()).toMatchObject([{ measurementId: measurement.id, title: "PO-1" }]);

    await phone.session.lostEdits.removeValue(phone.listLostEdits()[0].id);
    await phone.restart();
    await phone.sync();
    expect(phone.listLostEdits()).toEqual([]);
  });
});

describe("an accepted edit that is overwritten", () => {
  async function startWithOverwrittenEdit() {
    const { id } = buildMeasurement();
    const { phone, server } = await startStubPhone({ measurements: [{ id, reference: "PO-1" }] });
    await phone.update(id, { notes: "earlier" });
    await phone.sync();
    const { changeId } = server.listRequests(UPDATE_ROUTE)[0].body;
    server.routes["GET /measurements/:id/history"] = () => ({ items: [{ changeId, outcome: "overwritten" }] });
    const overwriteEdit = () => {
      server.saveMeasurement({ id, notes: "later" });
      server.overwrittenEdits.push({ measurementId: id, changeId });
    };
    async function signInAgain() {
      await phone.manager.signOut();
      await phone.signIn({ token: "new-token", user: server.user });
    }
    return { phone, server, overwriteEdit, signInAgain };
  }

  test("while the user is signed out is reported after sign-in", async () => {
    const { phone, overwriteEdit, signInAgain } = await startWithOverwrittenEdit();
    overwriteEdit();
    await signInAgain();
    expect(phone.listLostEdits()).toMatchObject([{ title: "PO-1", code: "edit_conflict" }]);
  });

  test("while the phone is far behind the feed is reported after the reload", async () => {
    const { phone, server, overwriteEdit } = await startWithOverwrittenEdit();
    buildMeasurements(3000).forEach(server.saveMeasurement);
    overwriteEdit();
    await phone.sync();
    expect(phone.listLostEdits()).toMatchObject([{ title: "PO-1", code: "edit_conflict" }]);
  });

  test("is not reported again once its notice is dismissed", async () => {
    const { phone, overwriteEdit, signInAgain } = await startWithOverwrittenEdit();
    overwriteEdit();
    await phone.sync();
    await phone.session.lostEdits.removeValue(phone.listLostEdits()[0].id);
    await signInAgain();
    expect(phone.listLostEdits()).toEqual([]);
  });
});

describe("large workspaces", () => {
  test("a first sign-in fetches only the newest page", async () => {
    const measurements = buildMeasurements(1000);
    const { phone } = await startStubPhone({ measurements });
    expect(phone.listMeasurements()).toHaveLength(200);
    expect(phone.listMeasurements()[0].id).toBe(measurements.at(-1).id);
  });

  test("a phone far behind the feed reloads the newest records and keeps its unsent ones", async () => {
    const [deleted] = buildMeasurements(1);
    const { phone, server } = await startStubPhone({ measurements: [deleted] });
    server.routes["POST /measurements"] = failWith(403, "forbidden");
    const unsent = await phone.create();
    buildMeasurements(3000).forEach(server.saveMeasurement);
    server.saveMeasurement({ id: deleted.id, deleted: true });
    await phone.sync();

    expect(server.listRequests("GET /changes").filter(({ params }) => params.since !== undefined)).toHaveLength(1);
    expect(phone.listMeasurements()).toHaveLength(201);
    expect(phone.getRecord(deleted.id)).toBeNull();
    expect(phone.getRecord(unsent.id)).not.toBeNull();
  });

  test("a sequence that went back, after a server restore, reloads the cache", async () => {
    const [kept, lost] = buildMeasurements(2);
    const { phone, server } = await startStubPhone({ measurements: [kept, lost] });
    server.measurements.delete(lost.id);
    server.routes["GET /changes"] = (request, handleByDefault) => ({ ...handleByDefault(), sequence: 1 });
    await phone.sync();
    expect(phone.listMeasurements()).toMatchObject([{ id: kept.id }]);
  });

  test("the cache evicts the oldest synced records at its count bound, and never an unsent one", async () => {
    const setup = await startStubPhone();
    const { phone, server } = setup;
    server.routes["POST /measurements"] = failWith(403, "forbidden");
    const unsent = await phone.create();
    const [oldest] = await receiveMeasurements(setup, 100);
    await receiveMeasurements(setup, MAX_CACHED_RECORD_COUNT);
    await phone.restart();

    expect(phone.listMeasurements()).toHaveLength(MAX_CACHED_RECORD_COUNT + 1);
    expect(phone.getRecord(oldest.id)).toBeNull();
    expect(phone.getRecord(unsent.id)).not.toBeNull();
  });

  test("long non-Latin notes keep the store within its byte bound", async () => {
    const setup = await startStubPhone();
    await receiveMeasurements(setup, 1000, { notes: "東".repeat(2000) });
    const storedText = [...setup.phone.deviceAdapters.keyValueStore.values].flat().join("");

    expect(Buffer.byteLength(storedText)).toBeLessThanOrEqual(MAX_PARTITION_BYTE_COUNT);
    expect(Buffer.byteLength(storedText)).toBeGreaterThan(0.9 * MAX_PARTITION_BYTE_COUNT);
  });

  test("the records of other workspaces are evicted before those of the open one", async () => {
    const otherId = createTestId();
    const setup = await startStubPhone({ workspaces: [buildWorkspace({ id: otherId }), buildWorkspace()] });
    await receiveMeasurements(setup, 10, { workspaceId: otherId });
    await setup.phone.session.account.saveOpenWorkspaceId(setup.server.workspaces[1].id);
    await setup.phone.sync();
    await receiveMeasurements(setup, MAX_CACHED_RECORD_COUNT, { capturedAt: new Date(NOW_MS - HOUR_MS).toISOString() });
    expect(setup.phone.session.records.listRows(otherId)).toEqual([]);
  });
});

describe("today's totals", () => {
  test("count the records beyond the first page, and follow offline changes", async () => {
    const { phone, server } = await startStubPhone({ measurements: buildMeasurements(450) });
    expect(getTotals(phone)).toEqual({ todayCount: 450, todayChargeableWeightKg: 5400 });

    server.isOffline = true;
    await phone.restart();
    await phone.delete(phone.listMeasurements()[0].id);
    await phone.create({ actualWeightKg: 15.1 });
    await phone.create();
    expect(getTotals(phone)).toEqual({ todayCount: 451, todayChargeableWeightKg: 5415.1 });

    server.isOffline = false;
    await phone.sync();
    expect(getTotals(phone)).toEqual({ todayCount: 451, todayChargeableWeightKg: 5415.1 });
  });

  test("count today's records that the cache has evicted", async () => {
    const setup = await startStubPhone();
    await receiveMeasurements(setup, 300);
    await receiveMeasurements(setup, MAX_CACHED_RECORD_COUNT);
    expect(getTotals(setup.phone).todayCount).toBe(MAX_CACHED_RECORD_COUNT + 300);
  });

  test("start at zero on the next day", async () => {
    const { phone } = await startStubPhone({ measurements: buildMeasurements(450) });
    expect(getTotals(phone, "2027-01-12").todayCount).toBe(0);
  });

  test("count 23:30 on a daylight-saving change on its local day", async () => {
    const measurements = ["2026-10-25T22:30:00Z", "2026-10-25T23:00:00Z"].map((capturedAt) =>
      buildMeasurement({ capturedAt }),
    );
    const { phone } = await startStubPhone({ workspace: { timeZone: "Europe/Amsterdam" }, measurements });
    expect(getTotals(phone, "2026-10-25").todayCount).toBe(1);
    expect(getTotals(phone, "2026-10-26").todayCount).toBe(1);
  });
});
