import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";

const EXIF_TIME = /^([1-9]\d{3}):(\d{2}):(\d{2}) (\d{2}:\d{2}:\d{2})/;
const EXIF_OFFSET = /^[+-]\d{2}:\d{2}/;

function parseExifTime(timeText, offsetText) {
  const [, year, month, day, time] = EXIF_TIME.exec(timeText) ?? [];
  if (!year) return null;
  const [offset = ""] = EXIF_OFFSET.exec(offsetText) ?? [];
  const date = parseISO(`${year}-${month}-${day}T${time}${offset}`);
  return isValid(date) ? date.toISOString() : null;
}

/**
 * Returns the capture time in `exif` as an ISO timestamp, or null. A time without an offset is in the device's zone.
 * The `DateTime` tag is ignored, because it holds the time of the last edit.
 */
export function readCaptureTime(exif) {
  return (
    parseExifTime(exif?.DateTimeOriginal, exif?.OffsetTimeOriginal) ??
    parseExifTime(exif?.DateTimeDigitized, exif?.OffsetTimeDigitized)
  );
}
