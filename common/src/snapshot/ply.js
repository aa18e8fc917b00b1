const AXIS_COUNT = 3;
const HEADER_END = "end_header\n";
const MAX_HEADER_BYTES = 1024;

function createHeader(pointCount) {
  const properties = ["x", "y", "z"].map((axis) => `property float ${axis}\n`).join("");
  return `ply\nformat binary_little_endian 1.0\nelement vertex ${pointCount}\n${properties}${HEADER_END}`;
}

/**
 * Encodes a 3D snapshot as a binary PLY file. `points` holds x, y, z triples in metres: x along the measured box's
 * length, y up and z along its width, with the origin at the centre of the base.
 * @param {Float32Array} points
 * @returns {Uint8Array}
 */
export function encodePly(points) {
  const header = new TextEncoder().encode(createHeader(points.length / AXIS_COUNT));
  const bytes = new Uint8Array(header.length + points.byteLength);
  bytes.set(header);
  bytes.set(new Uint8Array(points.buffer, points.byteOffset, points.byteLength), header.length);
  return bytes;
}

/**
 * Decodes a file written by `encodePly`. Throws for any other PLY layout and for a truncated file.
 * @param {Uint8Array} bytes
 * @returns {Float32Array}
 */
export function decodePly(bytes) {
  const leadingText = new TextDecoder().decode(bytes.subarray(0, MAX_HEADER_BYTES));
  const pointCount = Number(/element vertex (\d+)/.exec(leadingText)?.[1]);
  const header = createHeader(pointCount);
  if (!leadingText.startsWith(header)) {
    throw new Error("The PLY header does not describe binary little-endian float x, y, z vertices");
  }
  const expectedLength = header.length + pointCount * AXIS_COUNT * Float32Array.BYTES_PER_ELEMENT;
  if (bytes.length !== expectedLength) {
    throw new Error(`The PLY file has ${bytes.length} bytes; expected ${expectedLength} for ${pointCount} vertices`);
  }
  // The copy aligns the vertex data to a 4-byte boundary.
  return new Float32Array(new Uint8Array(bytes.subarray(header.length)).buffer);
}
