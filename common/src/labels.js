// The words that users see for each API enumeration value.
export const MODE_LABELS = { box: "Box", irregular: "Irregular", pallet: "Pallet" };
export const SOURCE_LABELS = { lidar: "Depth sensor", manual: "Manual entry" };
export const QUALITY_LABELS = { poor: "Poor", fair: "Fair", good: "Good" };
export const DIMENSION_LABELS = { lengthCm: "Length", widthCm: "Width", heightCm: "Height" };
export const LENGTH_UNIT_LABELS = { cm: "Centimetres (cm)", in: "Inches (in)" };
export const WEIGHT_UNIT_LABELS = { kg: "Kilograms (kg)", lb: "Pounds (lb)" };
export const ROLE_LABELS = { owner: "Owner", admin: "Admin", member: "Member", viewer: "Viewer" };
export const UNIT_SYSTEM_LABELS = { metric: "Metric (cm, kg)", imperial: "Imperial (in, lb)" };
export const SEVERITY_LABELS = { minor: "Minor", moderate: "Moderate", severe: "Severe" };

export const ROLE_DESCRIPTIONS = {
  owner: "Everything an admin can do, and can transfer or delete the workspace.",
  admin: "Manages people, branches and the divisor, and can change any record.",
  member: "Measures and inspects, and can change their own records.",
  viewer: "Reads and exports records.",
};

export const DAMAGE_TYPE_LABELS = {
  crushed: "Crushed",
  torn: "Torn",
  wet: "Wet",
  punctured: "Punctured",
  missing: "Missing",
  other: "Other",
};

export const RESPONSIBLE_PARTY_LABELS = {
  carrier: "Carrier",
  shipper: "Shipper",
  warehouse: "Warehouse",
  consignee: "Consignee",
  unknown: "Unknown",
};

export const BARCODE_TYPE_LABELS = {
  aztec: "Aztec",
  codabar: "Codabar",
  code128: "Code 128",
  code39: "Code 39",
  code93: "Code 93",
  datamatrix: "Data Matrix",
  ean13: "EAN-13",
  ean8: "EAN-8",
  itf14: "ITF-14",
  pdf417: "PDF417",
  qr: "QR code",
  upc_a: "UPC-A",
  upc_e: "UPC-E",
};

export const NO_BRANCH_LABEL = "No branch";
export const REMOVED_USER_LABEL = "Removed user";
export const VERIFY_WARNING = "Verify before operational use";

/** Converts a label map to the `{value, label}` list that pickers take. */
export function listOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

/** Returns up to two initials for an avatar. */
export function getInitials(displayName) {
  const words = displayName.trim().split(/\s+/);
  const letters = words.length > 1 ? words.map((word) => [...word][0]) : [...words[0]];
  return letters.slice(0, 2).join("").toUpperCase();
}

/** Derives the report number from the inspection's id, so that a report has its number while offline. */
export function formatReportNumber(inspectionId) {
  return `DR-${inspectionId.slice(0, 4)}-${inspectionId.slice(4, 8)}`.toUpperCase();
}
