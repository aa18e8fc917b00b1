const DRIFT_PERIODS_MS = [9000, 23000];
const HAND_SHAKE_M = 0.012;

function normalizeVector(vector) {
  const length = Math.hypot(...vector);
  return vector.map((value) => value / length);
}

function computeCrossProduct([ax, ay, az], [bx, by, bz]) {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}

/**
 * Column-major `cameraToWorld` of an upright phone at `position` that looks at `aimPoint`.
 * The pose is in sensor orientation: camera +x points down the screen and camera +y to its right.
 */
export function createPortraitPose(position, aimPoint) {
  const back = normalizeVector(position.map((value, axis) => value - aimPoint[axis]));
  const screenRight = normalizeVector(computeCrossProduct([0, 1, 0], back));
  const screenDown = computeCrossProduct(screenRight, back);
  return [...screenDown, 0, ...screenRight, 0, ...back, 0, ...position, 1];
}

/** The true pose of the hand-held camera at `timeMs`. A full orbit continues; a partial arc swings back and forth. */
export function getCameraPose({ cameraPath }, timeMs) {
  const { aimPoint, radiusM, heightM, startAzimuthRadians, arcRadians, durationMs } = cameraPath;
  const progress = timeMs / durationMs;
  const isFullOrbit = arcRadians >= 2 * Math.PI;
  const azimuth = startAzimuthRadians + arcRadians * (isFullOrbit ? progress : (1 - Math.cos(Math.PI * progress)) / 2);
  const getShake = (periodMs) => HAND_SHAKE_M * Math.sin((2 * Math.PI * timeMs) / periodMs);
  const position = [
    aimPoint[0] + radiusM * Math.sin(azimuth),
    heightM + getShake(1700),
    aimPoint[2] + radiusM * Math.cos(azimuth),
  ];
  return createPortraitPose(position, [aimPoint[0] + getShake(2300), aimPoint[1], aimPoint[2] + getShake(2900)]);
}

/** Random parameters of the tracking error: a constant tilt against gravity and a slow positional drift. */
export function createTrackingError(random) {
  return {
    tiltRadians: [0.0066 * random.nextNormal(), 0.0066 * random.nextNormal()],
    driftAmplitudesM: [0, 1, 2].map(() => DRIFT_PERIODS_MS.map(() => 0.003 * random.nextNormal())),
  };
}

/** The pose that the platform would report at `timeMs` for the true pose `cameraToWorld`. */
export function applyTrackingError({ trackingError }, cameraToWorld, timeMs) {
  const up = normalizeVector([trackingError.tiltRadians[0], 1, trackingError.tiltRadians[1]]);
  const right = normalizeVector(computeCrossProduct(up, [0, 0, 1]));
  const back = computeCrossProduct(right, up);
  const rotateColumn = (start) =>
    [0, 1, 2].map(
      (axis) =>
        right[axis] * cameraToWorld[start] +
        up[axis] * cameraToWorld[start + 1] +
        back[axis] * cameraToWorld[start + 2],
    );
  const getDrift = (axis) =>
    trackingError.driftAmplitudesM[axis].reduce(
      (sum, amplitude, index) => sum + amplitude * Math.sin((2 * Math.PI * timeMs) / DRIFT_PERIODS_MS[index]),
      0,
    );
  const position = rotateColumn(12).map((value, axis) => value + getDrift(axis));
  return [...rotateColumn(0), 0, ...rotateColumn(4), 0, ...rotateColumn(8), 0, ...position, 1];
}
