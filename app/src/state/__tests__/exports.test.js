import { buildMeasurement } from "../../../testing/fixtures.js";
import { renderAppHook } from "../../../testing/renderApp.js";
import { MANUAL_BOX } from "../../../testing/simulatedPhone.js";
import { createErrorResponse } from "../../../testing/stubRecords.js";
import { useCsvExport } from "../exports.js";

const queueRecord = ({ actions, workspaceId }) =>
  actions.createMeasurement(workspaceId, { ...MANUAL_BOX, reference: "unsent" });

function readSharedRows({ files, sharing }) {
  return files.exportedTexts.get(sharing.sharedFiles[0].uri).trimEnd().split("\r\n").slice(1);
}

function refuseRequest() {
  throw createErrorResponse(404, "workspace_not_found");
}

test("a selection is shared as a CSV file in the user's units", async () => {
  const { result, deviceAdapters } = await renderAppHook(useCsvExport, { user: { lengthUnit: "in" } });
  await result.current.exportMeasurements([buildMeasurement({ lengthCm: 30.48 })]);

  expect(deviceAdapters.sharing.sharedFiles).toMatchObject([
    { mimeType: "text/csv", fileName: expect.stringMatching(/\.csv$/) },
  ]);
  expect(readSharedRows(deviceAdapters)).toEqual([expect.stringContaining(",12,15.75,11.81,in/kg,")]);
});

test("all matches are every server page plus the unsent records", async () => {
  const measurements = Array.from({ length: 450 }, () => buildMeasurement());
  const options = { measurements, routes: { "POST /measurements": refuseRequest }, prepare: queueRecord };
  const { result, deviceAdapters } = await renderAppHook(useCsvExport, options);
  await result.current.exportMatches({});
  expect(readSharedRows(deviceAdapters)).toHaveLength(451);
});

test("a removed member can export their unsent records", async () => {
  async function prepare(session) {
    Object.assign(session.server, { workspaces: [] });
    await queueRecord(session);
  }
  const { result, deviceAdapters } = await renderAppHook(useCsvExport, {
    routes: { "POST /measurements": refuseRequest },
    prepare,
  });
  await result.current.exportMatches({});
  expect(readSharedRows(deviceAdapters)).toEqual([expect.stringContaining(",unsent,,Test Operator")]);
});

test.each([
  ["export_too_large", () => ({ count: 20_001 })],
  ["not_found", () => Promise.reject(createErrorResponse(404, "not_found"))],
])("%s shares no partial file", async (code, summarize) => {
  const options = { measurements: [buildMeasurement()], routes: { "GET /measurements/summary": summarize } };
  const { result, deviceAdapters } = await renderAppHook(useCsvExport, options);

  await expect(result.current.exportMatches({})).rejects.toMatchObject({ code });
  expect(deviceAdapters.sharing.sharedFiles).toEqual([]);
});
