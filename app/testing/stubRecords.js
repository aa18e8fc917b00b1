// The record endpoints of the stub API. They follow the server's rules only as far as the phone's code depends on
// them; e2e/sync/ runs the same code against the real server.
import { listPhotos } from "../src/sync/entries.js";
import { filterRecords } from "../src/sync/filters.js";
import { getRecordTimeMs } from "../src/sync/recordView.js";
import { buildInspection, buildMeasurement, createTestId } from "./fixtures.js";

/** Throw the result from a route handler to answer with an error. */
export function createErrorResponse(status, code = "error", headers = {}) {
  return { isErrorResponse: true, status, headers, data: { code, message: code } };
}

export function createStubRecords(getTimeZone) {
  const measurements = new Map();
  const inspections = new Map();
  const fileKeys = new Set();
  const overwrittenEdits = [];
  const appliedChangeIds = new Set();
  let sequence = 0;

  function storeRecord(table, record) {
    sequence += 1;
    table.set(record.id, { ...record, sequence });
    listPhotos(record).forEach((photo) => fileKeys.add(photo.fileKey));
    return table.get(record.id);
  }

  const saveMeasurement = (fields) =>
    storeRecord(measurements, buildMeasurement({ ...measurements.get(fields.id), ...fields }));
  const saveInspection = (fields) => storeRecord(inspections, buildInspection(fields));

  function checkFileKeys(body) {
    const hasUnknownKey = listPhotos(body).some((photo) => !fileKeys.has(photo.fileKey));
    if (hasUnknownKey) throw createErrorResponse(422, "unknown_file_key");
    return body;
  }

  function getRecord(table, id) {
    if (!table.has(id) || table.get(id).deleted) throw createErrorResponse(404, "not_found");
    return table.get(id);
  }

  function listMatches(table, { workspaceId, ...filters }) {
    const records = [...table.values()].filter((record) => record.workspaceId === workspaceId && !record.deleted);
    return filterRecords(records, filters, getTimeZone(workspaceId)).sort(
      (left, right) => getRecordTimeMs(right) - getRecordTimeMs(left) || right.id.localeCompare(left.id),
    );
  }

  function listPage(table, { cursor, limit = 50, ...parameters }) {
    const matches = listMatches(table, parameters);
    const endIndex = Number(cursor ?? 0) + limit;
    return {
      items: matches.slice(endIndex - limit, endIndex),
      nextCursor: endIndex < matches.length ? `${endIndex}` : null,
    };
  }

  function changeMeasurement(id, { changeId, baseUpdatedAt, ...fields }) {
    if (appliedChangeIds.has(changeId)) return measurements.get(id);
    if (fields.updatedAt < measurements.get(id).updatedAt) throw createErrorResponse(409, "edit_conflict");
    checkFileKeys(fields);
    appliedChangeIds.add(changeId);
    return saveMeasurement({ id, ...fields });
  }

  function listChanges({ workspaceId, since = sequence, limit }) {
    const changed = [...measurements.values(), ...inspections.values()]
      .filter((record) => record.workspaceId === workspaceId && record.sequence > since)
      .sort((left, right) => left.sequence - right.sequence);
    const page = changed.slice(0, limit);
    const hasMore = page.length < changed.length;
    return {
      sequence: hasMore ? page.at(-1).sequence : sequence,
      hasMore,
      measurements: page.filter((record) => measurements.has(record.id) && !record.deleted),
      inspections: page.filter((record) => inspections.has(record.id)),
      deletedMeasurementIds: page.filter((record) => record.deleted).map((record) => record.id),
      overwrittenEdits: overwrittenEdits.filter((edit) => page.some((record) => record.id === edit.measurementId)),
    };
  }

  const routes = {
    "GET /changes": ({ params }) => listChanges(params),
    "GET /measurements": ({ params }) => listPage(measurements, params),
    "GET /measurements/summary": ({ params }) => {
      const weights = listMatches(measurements, params).map((record) => record.chargeableWeightKg);
      return { count: weights.length, chargeableWeightKg: weights.reduce((sum, weight) => sum + weight, 0) };
    },
    "GET /measurements/:id": ({ id }) => getRecord(measurements, id),
    "GET /measurements/:id/history": () => ({ items: [], nextCursor: null }),
    "POST /measurements": ({ body }) => measurements.get(body.id) ?? saveMeasurement(checkFileKeys(body)),
    "PATCH /measurements/:id": ({ id, body }) => changeMeasurement(id, { ...body, deleted: false }),
    "DELETE /measurements/:id": ({ id, params }) => void changeMeasurement(id, { ...params, deleted: true }),
    "GET /inspections": ({ params }) => listPage(inspections, params),
    "GET /inspections/:id": ({ id }) => getRecord(inspections, id),
    "POST /inspections": ({ body }) => inspections.get(body.id) ?? saveInspection(checkFileKeys(body)),
    "GET /media/:id": () => new Uint8Array([0xff, 0xd8, 0xff]).buffer,
    "POST /media": () => {
      const fileKey = createTestId();
      fileKeys.add(fileKey);
      return { fileKey };
    },
  };

  return {
    routes,
    measurements,
    inspections,
    fileKeys,
    overwrittenEdits,
    saveMeasurement,
    saveInspection,
    advanceSequence: () => (sequence += 1),
  };
}
