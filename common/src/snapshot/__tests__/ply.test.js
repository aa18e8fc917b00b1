import { assert, float32Array, property } from "fast-check";
import { describe, expect, test } from "vitest";

import { decodePly, encodePly } from "../ply.js";

const POINTS = Float32Array.of(0.25, 0.3, -0.2, -0.25, 0, 0.2);

describe("encodePly", () => {
  test("writes a standard header and little-endian floats", () => {
    const file = Buffer.from(encodePly(POINTS));
    const [header] = file.toString("latin1").split("end_header\n");

    expect(header).toBe(
      "ply\nformat binary_little_endian 1.0\nelement vertex 2\nproperty float x\nproperty float y\nproperty float z\n",
    );
    expect(file.readFloatLE(file.length - POINTS.byteLength)).toBe(0.25);
  });

  test("writes only the points of a subarray", () => {
    expect(decodePly(encodePly(POINTS.subarray(3)))).toEqual(POINTS.slice(3));
  });
});

describe("decodePly", () => {
  test("returns the encoded points", () => {
    const pointArrays = float32Array({ noNaN: true, maxLength: 900 }).map((values) => values.slice(values.length % 3));
    assert(
      property(pointArrays, (points) => {
        expect(decodePly(encodePly(points))).toEqual(points);
      }),
      { seed: 1 },
    );
  });

  test("rejects a truncated file", () => {
    expect(() => decodePly(encodePly(POINTS).slice(0, -1))).toThrow(/expected \d+ for 2 vertices/);
  });

  test("rejects an ASCII PLY file", () => {
    const bytes = new TextEncoder().encode("ply\nformat ascii 1.0\nelement vertex 0\nend_header\n");

    expect(() => decodePly(bytes)).toThrow(/header/);
  });
});
