// The operations of the convergence test: their generator, and what each does to a phone.
import { randomUUID } from "node:crypto";

import { createMeasurementSummary } from "@cubemark/common/measurements";
import * as fc from "fast-check";

import { createImageBytes } from "./phones.js";

export const PHONE_COUNT = 3;
const HOUR_MS = 3_600_000;
// Changes go to the oldest few records, so that phones often change the same one.
const CONTESTED_RECORD_COUNT = 3;

export const clockSkewArbitrary = fc.constantFrom(0, -HOUR_MS, HOUR_MS, 365 * 24 * HOUR_MS, -30 * 24 * HOUR_MS);
const faultArbitrary = fc.constantFrom(null, null, "dropRequest", "dropResponse", "dropResponse", "captivePortal");
const recordIndexArbitrary = fc.nat(CONTESTED_RECORD_COUNT - 1);

function createOperationArbitrary(weight, type, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), phoneIndex: fc.nat(PHONE_COUNT - 1), ...fields }) };
}

export const operationArbitrary = fc.oneof(
  createOperationArbitrary(3, "create", { hasPhoto: fc.boolean() }),
  createOperationArbitrary(9, "edit", {
    recordIndex: recordIndexArbitrary,
    key: fc.constantFrom("notes", "reference"),
  }),
  createOperationArbitrary(2, "delete", { recordIndex: recordIndexArbitrary }),
  createOperationArbitrary(1, "inspect", { recordIndex: recordIndexArbitrary }),
  createOperationArbitrary(4, "sync"),
  createOperationArbitrary(3, "injectFaults", { faults: fc.array(faultArbitrary, { minLength: 1, maxLength: 5 }) }),
  createOperationArbitrary(2, "goOffline"),
  createOperationArbitrary(2, "goOnline"),
  createOperationArbitrary(1, "restart"),
  createOperationArbitrary(2, "crash", { writeCount: fc.nat(4) }),
  createOperationArbitrary(1, "setClock", { skewMs: clockSkewArbitrary }),
);

/** Lists what the phones reported as saved. `attemptedIds` also has the records whose save a crash interrupted. */
export function createJournal() {
  return { attemptedIds: [], creations: [], edits: [], deletedIds: new Set(), inspections: [] };
}

function pickRecord(phone, journal, recordIndex) {
  const records = journal.attemptedIds.map(phone.getRecord).filter(Boolean);
  return records[recordIndex % records.length];
}

const OPERATIONS = {
  async create(phone, journal, { hasPhoto }) {
    const id = randomUUID();
    journal.attemptedIds.push(id);
    const photos = hasPhoto ? [await phone.takePhoto(createImageBytes())] : [];
    await phone.create({ id, photos });
    journal.creations.push({ id, photoIds: photos.map((photo) => photo.id) });
  },

  async edit(phone, journal, { recordIndex, key }) {
    const record = pickRecord(phone, journal, recordIndex);
    if (!record) return;
    const value = randomUUID();
    await phone.update(record.id, { [key]: value });
    journal.edits.push({ id: record.id, key, value });
  },

  async delete(phone, journal, { recordIndex }) {
    const record = pickRecord(phone, journal, recordIndex);
    if (!record) return;
    await phone.delete(record.id);
    journal.deletedIds.add(record.id);
  },

  async inspect(phone, journal, { recordIndex }) {
    const record = pickRecord(phone, journal, recordIndex);
    if (!record) return;
    const link = { measurementId: record.id, measurementSummary: createMeasurementSummary(record) };
    const { id } = await phone.submitInspection({ ...link, photos: [await phone.takePhoto(createImageBytes())] });
    journal.inspections.push({ id, measurementId: record.id });
  },

  injectFaults(phone, journal, { faults }) {
    let requestCount = 0;
    phone.proxy.selectFault = () => faults[requestCount++ % faults.length];
  },

  sync: (phone) => phone.sync(),
  goOffline: (phone) => phone.proxy.goOffline(),
  goOnline: (phone) => phone.proxy.goOnline(),
  restart: (phone) => phone.restart(),
  crash: (phone, journal, { writeCount }) => phone.crashAfterWrites(writeCount),
  setClock: (phone, journal, { skewMs }) => (phone.clockSkewMs = skewMs),
};

export async function applyOperation(phones, journal, operation) {
  const phone = phones[operation.phoneIndex];
  try {
    await OPERATIONS[operation.type](phone, journal, operation);
  } catch (error) {
    if (!phone.hasCrashed) throw error;
  }
  if (phone.hasCrashed) await phone.restart();
}
