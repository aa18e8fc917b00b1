import { readCaptureTime } from "../captureTime.js";

const TIME_TEXT = "2026:07:01 14:32:05";

test("a time with an offset uses that offset", () => {
  const exif = { DateTimeOriginal: TIME_TEXT, OffsetTimeOriginal: "-04:30" };
  expect(readCaptureTime(exif)).toBe("2026-07-01T19:02:05.000Z");
});

test.each([undefined, "   :  "])("a time with the offset %j is in the device's zone", (OffsetTimeOriginal) => {
  const expectedTime = new Date(2026, 6, 1, 14, 32, 5).toISOString();
  expect(readCaptureTime({ DateTimeOriginal: TIME_TEXT, OffsetTimeOriginal })).toBe(expectedTime);
});

test("the digitized time stands in for a missing original time", () => {
  const exif = { DateTimeDigitized: TIME_TEXT, OffsetTimeDigitized: "+00:00" };
  expect(readCaptureTime(exif)).toBe("2026-07-01T14:32:05.000Z");
});

test.each([
  null,
  {},
  { DateTime: TIME_TEXT },
  { DateTimeOriginal: "0000:00:00 00:00:00" },
  { DateTimeOriginal: "2026:02:30 10:00:00" },
])("the capture time of %j is unknown", (exif) => {
  expect(readCaptureTime(exif)).toBeNull();
});
