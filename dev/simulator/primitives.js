/**
 * A primitive is an upright solid inscribed in a box:
 * `{ shape: "box"|"cylinder"|"ellipsoid", role, center: [x, y, z], size: [x, y, z], yawRadians }`, in metres.
 * `yawRadians` rotates about +y, so the local x axis points along (cos yaw, 0, -sin yaw).
 * `role` is "floor", "wall", "table", "cargo", "pallet" or "neighbor".
 */
export function createPrimitive(shape, role, [x, baseY, z], size, yawRadians = 0) {
  return { shape, role, center: [x, baseY + size[1] / 2, z], size, yawRadians };
}

export function rotateAboutY([x, y, z], angleRadians) {
  const cos = Math.cos(angleRadians);
  const sin = Math.sin(angleRadians);
  return [x * cos + z * sin, y, z * cos - x * sin];
}

/** The eight world corners of the box that bounds `primitive`. */
export function getPrimitiveCorners({ center, size, yawRadians }) {
  return Array.from({ length: 8 }, (_, cornerIndex) => {
    const local = size.map((extent, axis) => ((cornerIndex >> axis) & 1 ? extent : -extent) / 2);
    return rotateAboutY(local, yawRadians).map((offset, axis) => offset + center[axis]);
  });
}

// Each intersector takes a ray in the space where the solid spans -1..1 on every axis,
// and returns the ray parameter of the entry point, or Infinity.

function intersectBox(x, y, z, dx, dy, dz) {
  const spanX = Math.abs(1 / dx);
  const spanY = Math.abs(1 / dy);
  const spanZ = Math.abs(1 / dz);
  const entry = Math.max(-x / dx - spanX, -y / dy - spanY, -z / dz - spanZ);
  const exit = Math.min(-x / dx + spanX, -y / dy + spanY, -z / dz + spanZ);
  return entry > 0 && entry <= exit ? entry : Infinity;
}

function intersectCylinder(x, y, z, dx, dy, dz) {
  const a = dx * dx + dz * dz;
  const b = x * dx + z * dz;
  const root = Math.sqrt(b * b - a * (x * x + z * z - 1));
  const spanY = Math.abs(1 / dy);
  const entry = Math.max((-b - root) / a, -y / dy - spanY);
  const exit = Math.min((-b + root) / a, -y / dy + spanY);
  return entry > 0 && entry <= exit ? entry : Infinity;
}

function intersectEllipsoid(x, y, z, dx, dy, dz) {
  const a = dx * dx + dy * dy + dz * dz;
  const b = x * dx + y * dy + z * dz;
  const entry = (-b - Math.sqrt(b * b - a * (x * x + y * y + z * z - 1))) / a;
  return entry > 0 ? entry : Infinity;
}

const INTERSECTORS = { box: intersectBox, cylinder: intersectCylinder, ellipsoid: intersectEllipsoid };
// Keeps axis-parallel rays away from a division by zero.
const DIRECTION_EPSILON = 1e-9;

function toUnitSpace(primitive, vector) {
  return rotateAboutY(vector, -primitive.yawRadians).map((value, axis) => (2 * value) / primitive.size[axis]);
}

function getPixelBounds(primitive, pose, { width, height, intrinsics }) {
  const fullImage = { left: 0, top: 0, right: width - 1, bottom: height - 1 };
  const columns = [];
  const rows = [];
  for (const corner of getPrimitiveCorners(primitive)) {
    const [x, y, z] = [0, 4, 8].map((start) =>
      corner.reduce((sum, value, axis) => sum + (value - pose[12 + axis]) * pose[start + axis], 0),
    );
    if (z >= 0) return fullImage;
    columns.push(intrinsics.cx - (intrinsics.fx * x) / z);
    rows.push(intrinsics.cy + (intrinsics.fy * y) / z);
  }
  return {
    left: Math.max(0, Math.floor(Math.min(...columns))),
    top: Math.max(0, Math.floor(Math.min(...rows))),
    right: Math.min(fullImage.right, Math.ceil(Math.max(...columns))),
    bottom: Math.min(fullImage.bottom, Math.ceil(Math.max(...rows))),
  };
}

function rasterizePrimitive(primitive, pose, camera, depth) {
  const { fx, fy, cx, cy } = camera.intrinsics;
  const intersect = INTERSECTORS[primitive.shape];
  const offset = primitive.center.map((value, axis) => pose[12 + axis] - value);
  const [x, y, z] = toUnitSpace(primitive, offset);
  const [right, up, back] = [0, 4, 8].map((start) => toUnitSpace(primitive, pose.slice(start, start + 3)));
  const bounds = getPixelBounds(primitive, pose, camera);
  for (let row = bounds.top; row <= bounds.bottom; row++) {
    const slopeY = (cy - row) / fy;
    for (let column = bounds.left; column <= bounds.right; column++) {
      const slopeX = (column - cx) / fx;
      const dx = slopeX * right[0] + slopeY * up[0] - back[0] + DIRECTION_EPSILON;
      const dy = slopeX * right[1] + slopeY * up[1] - back[1] + DIRECTION_EPSILON;
      const dz = slopeX * right[2] + slopeY * up[2] - back[2] + DIRECTION_EPSILON;
      const distance = intersect(x, y, z, dx, dy, dz);
      const index = row * camera.width + column;
      if (distance < depth[index]) depth[index] = distance;
    }
  }
}

/** Exact depth in metres for each pixel of `camera`, at most `maxDepthM`. */
export function castDepth(primitives, cameraToWorld, camera, maxDepthM) {
  const depth = new Float32Array(camera.width * camera.height).fill(maxDepthM);
  primitives.forEach((primitive) => rasterizePrimitive(primitive, cameraToWorld, camera, depth));
  return depth;
}
