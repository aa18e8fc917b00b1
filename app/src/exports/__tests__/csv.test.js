import cases from "@cubemark/common/fixtures/csv.json";

import { buildMeasurementCsv } from "../csv.js";

test.each(cases)(
  "equals the server's CSV for $name",
  ({ measurements, timeZone, lengthUnit, weightUnit, expected }) => {
    expect(buildMeasurementCsv(measurements, { timeZone, lengthUnit, weightUnit })).toBe(expected);
  },
);
