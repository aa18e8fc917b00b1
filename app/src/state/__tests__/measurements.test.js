import { act, waitFor } from "@testing-library/react-native";

import { buildMeasurement } from "../../../testing/fixtures.js";
import { flushUpdates, renderAppHook } from "../../../testing/renderApp.js";
import { MANUAL_BOX } from "../../../testing/simulatedPhone.js";
import { createErrorResponse } from "../../../testing/stubRecords.js";
import {
  useBarcodeMatch,
  useHomeSummary,
  useMeasurement,
  useMeasurementActions,
  useMeasurementList,
} from "../measurements.js";

// More than the 200 records that a first sign-in caches. Record 0 is the newest.
const RECORD_COUNT = 260;

function buildHistory(count = RECORD_COUNT) {
  const startMs = Date.now() - 86_400_000 * 2;
  return Array.from({ length: count }, (_, index) =>
    buildMeasurement({ reference: `PO-${index}`, capturedAt: new Date(startMs - index * 1000).toISOString() }),
  );
}

function refuseRequest() {
  throw createErrorResponse(403, "forbidden");
}

function renderList(filters, options) {
  return renderAppHook(() => ({ ...useMeasurementList(filters), ...useMeasurementActions() }), options);
}

async function runAction(action) {
  await act(action);
  await flushUpdates();
}

const listReferences = (result) => result.current.items.map((item) => item.reference);

describe("useMeasurementList", () => {
  test("online, it pages through every record, also beyond the cache", async () => {
    const measurements = buildHistory();
    const { result } = await renderList({}, { measurements });
    await waitFor(() => expect(result.current.totalCount).toBe(RECORD_COUNT));
    expect(result.current.items).toHaveLength(50);

    while (result.current.hasMore) await runAction(() => result.current.loadMore());
    expect(listReferences(result)).toEqual(measurements.map((measurement) => measurement.reference));
  });

  test("online, unsent creates, edits and deletions are merged into the server's page and count", async () => {
    const routes = {
      "POST /measurements": refuseRequest,
      "PATCH /measurements/:id": refuseRequest,
      "DELETE /measurements/:id": refuseRequest,
    };
    const { result } = await renderList({ search: "po-" }, { measurements: buildHistory(), routes });
    const [first, second, third] = result.current.items;
    await runAction(async () => {
      await result.current.createMeasurement({ ...MANUAL_BOX, reference: "PO-new" });
      await result.current.deleteMeasurement(first);
      await result.current.updateMeasurement(second, { reference: "no longer a match" });
      await result.current.updateMeasurement(third, { reference: "PO-edited" });
    });

    expect(listReferences(result).slice(0, 3)).toEqual(["PO-new", "PO-edited", "PO-3"]);
    await waitFor(() => expect(result.current.totalCount).toBe(RECORD_COUNT - 1));
  });

  test("a record that only the server holds can be edited, and deleted for good", async () => {
    const { result, server } = await renderList({ search: "PO-259" }, { measurements: buildHistory() });
    const { id } = result.current.items[0];
    await runAction(() => result.current.updateMeasurement(result.current.items[0], { actualWeightKg: 15 }));
    expect(result.current.items).toMatchObject([{ chargeableWeightKg: 15, syncState: "synced" }]);

    await runAction(() => result.current.deleteMeasurement(result.current.items[0]));
    expect(server.measurements.get(id).deleted).toBe(true);
    expect(result.current.items).toEqual([]);
  });

  test("pulled changes appear in pages that were fetched earlier", async () => {
    const measurements = buildHistory(3);
    const { result, server, getUserSession } = await renderList({}, { measurements });
    server.saveMeasurement({ id: measurements[0].id, deleted: true });
    server.saveMeasurement(buildMeasurement({ reference: "remote" }));
    await runAction(() => getUserSession().engine.syncNow());
    expect(listReferences(result)).toEqual(["remote", "PO-1", "PO-2"]);
  });

  test("offline, it searches the phone and says so, until the server is back", async () => {
    const options = { measurements: buildHistory(), isOffline: true };
    const { result, server, deviceAdapters } = await renderList({ search: "PO-25" }, options);
    expect(result.current).toMatchObject({ status: "ready", isLocalOnly: true, totalCount: 1 });

    server.isOffline = false;
    await runAction(async () => deviceAdapters.network.emitChange());
    await waitFor(() => expect(result.current).toMatchObject({ isLocalOnly: false, totalCount: 11 }));
  });

  test("typing shows the phone's matches at once, and asks the server once", async () => {
    const options = { measurements: buildHistory(), initialProps: {} };
    const { result, rerender, server } = await renderAppHook(useMeasurementList, options);
    for (const search of ["P", "PO", "PO-25"]) rerender({ search });
    expect(listReferences(result)).toEqual(["PO-25"]);

    await waitFor(() => expect(result.current.items).toHaveLength(11), { timeout: 10_000 });
    expect(server.listRequests("GET /measurements").map(({ params }) => params.search)).toEqual([undefined, "PO-25"]);
  });

  test("a refused request is an error, not an empty list", async () => {
    const { result } = await renderList({}, { routes: { "GET /measurements": refuseRequest } });
    expect(result.current.status).toBe("error");
  });
});

describe("useMeasurement", () => {
  test.each([
    { isOffline: false, index: 259, expectedStatus: "ready" },
    { isOffline: true, index: 0, expectedStatus: "ready" },
    { isOffline: true, index: 259, expectedStatus: "error" },
  ])("record $index with isOffline $isOffline is $expectedStatus", async ({ isOffline, index, expectedStatus }) => {
    const measurements = buildHistory();
    const { result } = await renderAppHook(() => useMeasurement(measurements[index].id), { measurements, isOffline });
    expect(result.current.status).toBe(expectedStatus);
  });

  test("a record becomes missing when another member deletes it", async () => {
    const measurements = buildHistory();
    const { id } = measurements.at(-1);
    const { result, server, getUserSession } = await renderAppHook(() => useMeasurement(id), { measurements });
    server.saveMeasurement({ id, deleted: true });
    await runAction(() => getUserSession().engine.syncNow());
    expect(result.current).toMatchObject({ status: "missing", measurement: null });
  });
});

test("useHomeSummary counts today's records and lists the last five", async () => {
  const measurements = [buildMeasurement({ reference: "today" }), ...buildHistory(6)];
  const { result } = await renderAppHook(useHomeSummary, { measurements, isOffline: true });

  expect(result.current).toMatchObject({ todayCount: 1, todayChargeableWeightKg: 12, isLoading: false });
  expect(result.current.recentMeasurements.map(({ reference }) => reference)).toEqual([
    "today",
    "PO-0",
    "PO-1",
    "PO-2",
    "PO-3",
  ]);
});

describe("useBarcodeMatch", () => {
  const buildWithBarcode = (index) =>
    buildHistory().map((record, recordIndex) =>
      recordIndex === index ? { ...record, barcode: "036000291452" } : record,
    );

  test.each([
    { index: 0, isOffline: true },
    { index: 259, isOffline: false },
  ])("finds another form of the code on record $index", async ({ index, isOffline }) => {
    const measurements = buildWithBarcode(index);
    const { result } = await renderAppHook(() => useBarcodeMatch("0036000291452"), { measurements, isOffline });
    expect(result.current.id).toBe(measurements[index].id);
  });

  test("does not match the record that is being edited", async () => {
    const measurements = buildWithBarcode(0);
    const { result } = await renderAppHook(() => useBarcodeMatch("036000291452", measurements[0].id), { measurements });
    expect(result.current).toBeNull();
  });
});
