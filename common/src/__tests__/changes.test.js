import { describe, expect, test } from "vitest";

import { listFieldChanges } from "../changes.js";
import { UNITS_BY_SYSTEM } from "../units.js";

const CONTEXT = { units: UNITS_BY_SYSTEM.metric, branches: [{ id: "branch-1", name: "Rotterdam" }] };

describe("listFieldChanges", () => {
  test("formats both values in the reader's units", () => {
    const change = { before: { heightCm: 30.48 }, after: { heightCm: 25.4 } };

    expect(listFieldChanges(change, { ...CONTEXT, units: UNITS_BY_SYSTEM.imperial })).toEqual([
      { key: "heightCm", label: "Height", beforeText: "12 in", afterText: "10 in" },
    ]);
  });

  test("names a branch and the absence of one", () => {
    const [row] = listFieldChanges({ before: { branchId: null }, after: { branchId: "branch-1" } }, CONTEXT);

    expect(row).toMatchObject({ beforeText: "No branch", afterText: "Rotterdam" });
  });

  test("shows a cleared field", () => {
    const [row] = listFieldChanges({ before: { actualWeightKg: 15 }, after: { actualWeightKg: null } }, CONTEXT);

    expect(row).toMatchObject({ beforeText: "15.0 kg", afterText: "None" });
  });

  test("lists only the filled, displayable fields of a creation, in a fixed order", () => {
    const after = { reference: "PO-1", notes: null, barcodeType: "ean13", lengthCm: 50 };

    expect(listFieldChanges({ before: null, after }, CONTEXT)).toEqual([
      { key: "lengthCm", label: "Length", beforeText: null, afterText: "50 cm" },
      { key: "reference", label: "Reference", beforeText: null, afterText: "PO-1" },
    ]);
  });

  test("has no rows for a deletion", () => {
    expect(listFieldChanges({ before: { lengthCm: 50 }, after: null }, CONTEXT)).toEqual([]);
  });
});
