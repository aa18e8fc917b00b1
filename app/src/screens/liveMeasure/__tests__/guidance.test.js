import { UNITS_BY_SYSTEM } from "@cubemark/common/units";

import { REASONS } from "../../../dimensioning/index.js";
import { getGuidance } from "../guidance.js";
import { SCREEN_REASONS } from "../scan/liveResult.js";

function getLine({ reason = null, quality = "poor", units = UNITS_BY_SYSTEM.metric, ...state }) {
  const defaultState = { mode: "box", tool: "auto", tracking: "normal", cornerPoints: [] };
  return getGuidance({ ...defaultState, result: { quality, reason }, ...state }, units);
}

test("every reason has a line of its own", () => {
  const lines = Object.values({ ...REASONS, ...SCREEN_REASONS }).map((reason) => getLine({ reason }));

  expect(lines).not.toContain(undefined);
  expect(new Set(lines).size).toBe(lines.length);
});

test("a tracking problem comes before the engine's reason", () => {
  expect(getLine({ tracking: "insufficientLight", reason: REASONS.CUT_OFF })).toBe("It's too dark here. Add light.");
});

test("the limits are in the operator's unit", () => {
  const line = getLine({ reason: SCREEN_REASONS.OUT_OF_RANGE, units: UNITS_BY_SYSTEM.imperial });

  expect(line).toBe("Each side must be 0.4 to 157.48 in.");
});

test("tapped points that make no box ask for a drag, not for another mode", () => {
  const line = getLine({ tool: "corners", cornerPoints: [{}, {}, {}, {}], reason: REASONS.NOT_A_BOX });

  expect(line).toMatch(/Drag one/);
});
