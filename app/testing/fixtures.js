// API objects with plausible defaults. Each builder takes the fields that a test cares about.
import { computeWeights } from "@cubemark/common/weights";

let lastIdNumber = 0;

export function createTestId() {
  lastIdNumber += 1;
  return `${lastIdNumber.toString(16).padStart(8, "0")}-0000-4000-8000-000000000000`;
}

export const USER_ID = createTestId();
export const WORKSPACE_ID = createTestId();

export function buildUser(fields) {
  return {
    id: USER_ID,
    email: "operator@example.com",
    displayName: "Test Operator",
    emailVerified: true,
    hasPassword: true,
    lengthUnit: null,
    weightUnit: null,
    createdAt: "2027-01-04T08:00:00.000Z",
    ...fields,
  };
}

export function buildWorkspace(fields) {
  return {
    id: WORKSPACE_ID,
    name: "Test Freight",
    type: "company",
    ownerId: USER_ID,
    unitSystem: "metric",
    dimDivisor: 5000,
    timeZone: "UTC",
    createdAt: "2027-01-04T08:00:00.000Z",
    role: "owner",
    branchId: null,
    ...fields,
  };
}

export function buildBranch(fields) {
  return { id: createTestId(), workspaceId: WORKSPACE_ID, name: "North depot", archived: false, ...fields };
}

export function buildPhoto(fields) {
  const time = new Date().toISOString();
  const file = { fileKey: createTestId(), width: 2048, height: 1536, sha256: "0".repeat(64) };
  return { id: createTestId(), ...file, takenAt: time, imported: false, receivedAt: time, ...fields };
}

function buildRecordOrigin() {
  return {
    id: createTestId(),
    workspaceId: WORKSPACE_ID,
    branchId: null,
    branchName: null,
    createdBy: USER_ID,
    createdByName: "Test Operator",
    notes: null,
    sequence: 0,
  };
}

export function buildMeasurement(fields) {
  const time = new Date().toISOString();
  const measurement = {
    ...buildRecordOrigin(),
    mode: "box",
    source: "manual",
    lengthCm: 50,
    widthCm: 40,
    heightCm: 30,
    sensorLengthCm: null,
    sensorWidthCm: null,
    sensorHeightCm: null,
    uncertaintyCm: null,
    editedAfterCapture: false,
    actualWeightKg: null,
    dimDivisor: 5000,
    barcode: null,
    barcodeType: null,
    reference: null,
    trackingQuality: null,
    needsVerification: false,
    hasDamage: false,
    modelFileKey: null,
    photos: [],
    capturedAt: time,
    updatedAt: time,
    deleted: false,
    ...fields,
  };
  return { ...measurement, ...computeWeights(measurement) };
}

export function buildDamageItem(fields) {
  const damage = { type: "crushed", severity: "moderate", responsibleParty: "carrier", notes: null };
  return { id: createTestId(), ...damage, photos: [buildPhoto()], ...fields };
}

export function buildInspection(fields) {
  const time = new Date().toISOString();
  return {
    ...buildRecordOrigin(),
    measurementId: null,
    measurementSummary: null,
    shipmentRef: "SHP-1001",
    correctsInspectionId: null,
    correctionIds: [],
    status: "submitted",
    createdAt: time,
    submittedAt: time,
    receivedAt: time,
    items: [buildDamageItem()],
    ...fields,
  };
}
