import { formatTimeOrDate } from "@cubemark/common/dates";
import { formatDimensions } from "@cubemark/common/units";

const MAX_EXCERPT_LENGTH = 48;

/** Returns the size and the capture time in one line, as in "50 × 40 × 30 cm · 14:32". */
export function describeMeasurement(measurement, units, timeZone, formatInstant = formatTimeOrDate) {
  return `${formatDimensions(measurement, units)} · ${formatInstant(measurement.capturedAt, timeZone)}`;
}

/** Shortens a barcode or title, which can have thousands of characters, for use inside a sentence. */
export function truncateText(text) {
  const characters = [...text];
  return characters.length > MAX_EXCERPT_LENGTH ? `${characters.slice(0, MAX_EXCERPT_LENGTH).join("")}…` : text;
}
