import { createMeasurementSummary } from "@cubemark/common/measurements";

import { buildMeasurement, buildWorkspace, createTestId } from "../../../testing/fixtures.js";
import {
  advanceTime,
  failWith,
  holdRequests,
  listStoredReferences,
  loseResponse,
  startStubPhone,
} from "../../../testing/stubPhone.js";
import { createErrorResponse } from "../../../testing/stubRecords.js";

const CREATE_ROUTE = "POST /measurements";
const UPDATE_ROUTE = "PATCH /measurements/:id";
const DELETE_ROUTE = "DELETE /measurements/:id";

const hasReference = (reference) => (request) => request.body.reference === reference;

async function queueOffline({ phone, server }, references) {
  server.isOffline = true;
  const records = [];
  for (const reference of references) records.push(await phone.create({ reference }));
  await advanceTime(0);
  server.isOffline = false;
  return records;
}

describe("order and retries", () => {
  test("records made during a long outage are sent oldest first, on a timer", async () => {
    const { phone, server } = await startStubPhone();
    server.isOffline = true;
    for (const reference of ["A", "B", "C"]) await phone.create({ reference });
    await advanceTime(600_000);
    expect(phone.isOffline).toBe(true);

    server.isOffline = false;
    await advanceTime(15_000);
    expect(listStoredReferences(server)).toEqual(["A", "B", "C"]);
    expect(phone.isOffline).toBe(false);
  });

  test("a network or foreground event sends the queue at once", async () => {
    const setup = await startStubPhone();
    await queueOffline(setup, ["A"]);
    setup.phone.deviceAdapters.network.emitChange();
    await advanceTime(0);
    expect(listStoredReferences(setup.server)).toEqual(["A"]);
  });

  test("the order survives a restart and a clock that was set back", async () => {
    const { phone, server } = await startStubPhone();
    server.isOffline = true;
    await phone.create({ id: "ffffffff-0000-4000-8000-000000000000", reference: "A" });
    phone.clockSkewMs = -60_000;
    await phone.restart();
    await phone.create({ reference: "B" });
    server.isOffline = false;
    await phone.sync();
    expect(listStoredReferences(server)).toEqual(["A", "B"]);
  });

  test.each([408, 500])("a single %i is retried without changing the order", async (status) => {
    const setup = await startStubPhone();
    await queueOffline(setup, ["A", "B"]);
    let attemptCount = 0;
    setup.server.routes[CREATE_ROUTE] = failWith(status, "error", () => attemptCount++ === 0);
    await advanceTime(5000);
    expect(listStoredReferences(setup.server)).toEqual(["A", "B"]);
  });

  test("a 429 pauses the queue for its Retry-After", async () => {
    const { phone, server } = await startStubPhone();
    server.routes[CREATE_ROUTE] = () => {
      throw createErrorResponse(429, "rate_limited", { "retry-after": "60" });
    };
    await phone.create();
    await advanceTime(59_000);
    expect(server.listRequests(CREATE_ROUTE)).toHaveLength(1);

    delete server.routes[CREATE_ROUTE];
    await advanceTime(1000);
    expect(phone.countUnsent()).toBe(0);
  });

  test("an outage in which every request gets 503 keeps the order", async () => {
    const setup = await startStubPhone();
    await queueOffline(setup, ["A", "B"]);
    setup.server.routes["*"] = failWith(503, "service_unavailable");
    await advanceTime(600_000);
    delete setup.server.routes["*"];
    await advanceTime(15_000);
    expect(listStoredReferences(setup.server)).toEqual(["A", "B"]);
  });

  test("a record that keeps getting 5xx holds back only what depends on it", async () => {
    const { phone, server } = await startStubPhone();
    server.routes[CREATE_ROUTE] = failWith(500, "internal_error", hasReference("failing"));
    const failing = await phone.create({ reference: "failing" });
    const link = { measurementId: failing.id, measurementSummary: createMeasurementSummary(failing) };
    await phone.submitInspection({ ...link, photos: [await phone.takePhoto()] });
    await phone.create({ reference: "B" });
    await advanceTime(10_000);
    expect(listStoredReferences(server)).toEqual(["B"]);
    expect(server.inspections.size).toBe(0);
    expect(phone.getRecord(failing.id).syncState).toBe("queued");

    delete server.routes[CREATE_ROUTE];
    await advanceTime(300_000);
    expect(phone.countUnsent()).toBe(0);
  });

  test("a request that always times out while the server is reachable stops holding back the queue", async () => {
    const { phone, server } = await startStubPhone();
    server.routes["POST /media"] = () => Promise.reject(new Error("timeout"));
    await phone.create({ photos: [await phone.takePhoto()] });
    await phone.create({ reference: "B" });
    await advanceTime(10_000);
    expect(listStoredReferences(server)).toEqual(["B"]);
  });

  test("the queue of a workspace that is not open is sent too", async () => {
    const setup = await startStubPhone({ workspaces: [buildWorkspace(), buildWorkspace({ id: createTestId() })] });
    const { phone, server } = setup;
    await queueOffline(setup, ["A"]);
    await phone.session.account.saveOpenWorkspaceId(server.workspaces[1].id);
    await phone.sync();

    expect([...server.measurements.values()]).toMatchObject([{ workspaceId: server.workspaces[0].id }]);
    expect(phone.listMeasurements()).toEqual([]);
  });
});

describe("changes around a request", () => {
  test("an edit is replayed after a restart with the same changeId", async () => {
    const measurement = buildMeasurement();
    const { phone, server } = await startStubPhone({ measurements: [measurement] });
    server.routes[UPDATE_ROUTE] = loseResponse;
    await phone.update(measurement.id, { notes: "dented" });
    await advanceTime(0);
    delete server.routes[UPDATE_ROUTE];
    await phone.restart();
    await phone.sync();

    const changeIds = server.listRequests(UPDATE_ROUTE).map((request) => request.body.changeId);
    expect(changeIds.length).toBeGreaterThan(1);
    expect(new Set(changeIds).size).toBe(1);
    expect(phone.getRecord(measurement.id)).toMatchObject({ notes: "dented", syncState: "synced" });
  });

  test("an edit made after the create's response was lost survives", async () => {
    const { phone, server } = await startStubPhone();
    server.routes[CREATE_ROUTE] = loseResponse;
    const { id } = await phone.create();
    await phone.sync();
    await phone.update(id, { notes: "dented" });
    delete server.routes[CREATE_ROUTE];
    await phone.sync();
    expect([...server.measurements.values()]).toMatchObject([{ id, notes: "dented" }]);
  });

  test("a deletion made while the create is in flight reaches the server", async () => {
    const { phone, server } = await startStubPhone();
    const releaseRequests = holdRequests(server, CREATE_ROUTE);
    const { id } = await phone.create();
    await advanceTime(0);
    await phone.delete(id);
    releaseRequests();
    await advanceTime(0);

    expect(server.measurements.get(id).deleted).toBe(true);
    expect(phone.session.records.listRows()).toEqual([]);
  });

  test("an edit behind a replayed create restores a record that was deleted earlier", async () => {
    const { phone, server } = await startStubPhone();
    server.routes[CREATE_ROUTE] = loseResponse;
    const { id } = await phone.create();
    await advanceTime(0);
    server.saveMeasurement({ id, deleted: true });
    await phone.update(id, { notes: "dented" });
    delete server.routes[CREATE_ROUTE];
    await phone.sync();
    expect(phone.getRecord(id)).toMatchObject({ notes: "dented", syncState: "synced" });
  });

  test("a replayed deletion does not hide a record that a later edit has restored", async () => {
    const { id } = buildMeasurement();
    const { phone, server } = await startStubPhone({ measurements: [{ id }] });
    server.routes[DELETE_ROUTE] = loseResponse;
    await phone.delete(id);
    await advanceTime(0);
    server.saveMeasurement({ id, notes: "restored", deleted: false, updatedAt: new Date().toISOString() });
    await phone.sync();
    delete server.routes[DELETE_ROUTE];
    await phone.sync();
    expect(phone.getRecord(id)).toMatchObject({ notes: "restored", syncState: "synced" });
  });

  test("saving one draft twice makes one record and one request", async () => {
    const { phone, server } = await startStubPhone();
    const id = createTestId();
    await Promise.all([phone.create({ id }), phone.create({ id })]);
    await phone.sync();
    expect(server.requests.filter(({ route }) => !route.startsWith("GET"))).toHaveLength(1);
  });

  test("an edit that changes no value queues nothing", async () => {
    const measurement = buildMeasurement();
    const { phone } = await startStubPhone({ measurements: [measurement] });
    expect(await phone.update(measurement.id, { lengthCm: 50, photos: [] })).toMatchObject({ syncState: "synced" });
  });
});

describe("refusals", () => {
  async function startWithRefusedRecord() {
    const setup = await startStubPhone();
    setup.server.routes[CREATE_ROUTE] = failWith(422, "invalid_input", hasReference("refused"));
    const [{ id }] = await queueOffline(setup, ["refused", "B"]);
    await setup.phone.sync();
    return { ...setup, id };
  }

  test("a 4xx marks that record with its reason, and the queue continues", async () => {
    const { phone, server, id } = await startWithRefusedRecord();
    await phone.restart();
    expect(phone.getRecord(id)).toMatchObject({
      syncState: "error",
      syncError: { code: "invalid_input", status: 422 },
    });
    expect(listStoredReferences(server)).toEqual(["B"]);
  });

  test("Retry sends a refused record again", async () => {
    const { phone, server, id } = await startWithRefusedRecord();
    delete server.routes[CREATE_ROUTE];
    await phone.session.actions.retryRecord(id);
    await advanceTime(0);
    expect(phone.getRecord(id).syncState).toBe("synced");
  });

  test("Edit corrects the refused values and sends the record", async () => {
    const { phone, server, id } = await startWithRefusedRecord();
    await phone.update(id, { reference: "corrected" });
    await advanceTime(0);
    expect(listStoredReferences(server)).toEqual(["B", "corrected"]);
  });

  test("Discard removes a refused record", async () => {
    const { phone, id } = await startWithRefusedRecord();
    await phone.session.actions.discardRecord(id);
    await phone.restart();
    expect(phone.getRecord(id)).toBeNull();
  });

  test("Discard of a refused edit shows the server's version again", async () => {
    const measurement = buildMeasurement({ notes: "original" });
    const { phone, server } = await startStubPhone({ measurements: [measurement] });
    server.routes[UPDATE_ROUTE] = failWith(403, "forbidden");
    await phone.update(measurement.id, { notes: "refused" });
    await advanceTime(0);
    await phone.session.actions.discardRecord(measurement.id);
    expect(phone.getRecord(measurement.id)).toMatchObject({ notes: "original", syncState: "synced" });
  });

  test("Discard leaves a record that is only waiting", async () => {
    const setup = await startStubPhone();
    const [{ id }] = await queueOffline(setup, ["A"]);
    await setup.phone.session.actions.discardRecord(id);
    expect(setup.phone.getRecord(id)).not.toBeNull();
  });
});
