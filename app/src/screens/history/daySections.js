import { getDayStartMs, getLocalDate } from "@cubemark/common/dates";

/** Groups measurements, newest first, into `{key: localDate, data}` sections for the days of `timeZone`. */
export function groupByDay(measurements, timeZone) {
  const sections = [];
  let dayStartMs = Infinity;
  for (const measurement of measurements) {
    // A time zone conversion is slow on a phone, so it runs once per day and not once per record.
    if (Date.parse(measurement.capturedAt) < dayStartMs) {
      const localDate = getLocalDate(measurement.capturedAt, timeZone);
      dayStartMs = getDayStartMs(localDate, timeZone);
      sections.push({ key: localDate, data: [] });
    }
    sections[sections.length - 1].data.push(measurement);
  }
  return sections;
}
