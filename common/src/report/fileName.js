import { getLocalDate } from "../dates.js";
import { formatReportNumber } from "../labels.js";

// At four UTF-8 bytes a character, the whole name stays under the 255 bytes that file systems allow.
const MAX_REFERENCE_LENGTH = 40;

function createSlug(text) {
  const words = text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return [...words.join("-")].slice(0, MAX_REFERENCE_LENGTH).join("");
}

/** Returns a name such as `Damage-report_PO-48213_2027-01-11_DR-1A2B-3C4D.pdf`. */
export function getReportFileName({ id, shipmentRef, submittedAt }, timeZone) {
  const parts = ["Damage-report", createSlug(shipmentRef), getLocalDate(submittedAt, timeZone), formatReportNumber(id)];
  return `${parts.filter(Boolean).join("_")}.pdf`;
}
