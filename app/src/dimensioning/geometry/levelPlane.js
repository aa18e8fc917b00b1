// A level plane is a nearly horizontal plane { x, y, z, slopeX, slopeZ } through the point (x, y, z).

// Pulls the slope towards zero along any direction in which the points span less than about this distance.
const SLOPE_PRIOR_M = 0.02;

export function getPlaneHeight(plane, x, z) {
  return plane.y + plane.slopeX * (x - plane.x) + plane.slopeZ * (z - plane.z);
}

/** The `points` whose height differs from `plane` by less than `toleranceM`. */
export function selectPlaneInliers(points, { x, y, z, slopeX, slopeZ }, toleranceM) {
  const inliers = [];
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const residual = point.y - y - slopeX * (point.x - x) - slopeZ * (point.z - z);
    if (residual < toleranceM && residual > -toleranceM) inliers.push(point);
  }
  return inliers;
}

/** The weighted root-mean-square height of `points` above or below `plane`. */
export function computePlaneRms(points, { x, y, z, slopeX, slopeZ }) {
  let squareSum = 0;
  let weightSum = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const residual = point.y - y - slopeX * (point.x - x) - slopeZ * (point.z - z);
    squareSum += point.weight * residual * residual;
    weightSum += point.weight;
  }
  return Math.sqrt(squareSum / weightSum);
}

/** Least-squares level plane through the centroid of `points`, each weighted by its `weight`. */
export function fitLevelPlane(points) {
  const origin = points[0];
  let [weightSum, sumX, sumY, sumZ, sumXX, sumXZ, sumZZ, sumXY, sumZY] = [0, 0, 0, 0, 0, 0, 0, 0, 0];
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const x = point.x - origin.x;
    const y = point.y - origin.y;
    const z = point.z - origin.z;
    const weightedX = point.weight * x;
    const weightedZ = point.weight * z;
    weightSum += point.weight;
    sumX += weightedX;
    sumY += point.weight * y;
    sumZ += weightedZ;
    sumXX += weightedX * x;
    sumXZ += weightedX * z;
    sumZZ += weightedZ * z;
    sumXY += weightedX * y;
    sumZY += weightedZ * y;
  }
  const meanX = sumX / weightSum;
  const meanY = sumY / weightSum;
  const meanZ = sumZ / weightSum;
  const varianceX = sumXX / weightSum - meanX * meanX + SLOPE_PRIOR_M ** 2;
  const varianceZ = sumZZ / weightSum - meanZ * meanZ + SLOPE_PRIOR_M ** 2;
  const covarianceXZ = sumXZ / weightSum - meanX * meanZ;
  const covarianceXY = sumXY / weightSum - meanX * meanY;
  const covarianceZY = sumZY / weightSum - meanZ * meanY;
  const determinant = varianceX * varianceZ - covarianceXZ * covarianceXZ;
  return {
    x: origin.x + meanX,
    y: origin.y + meanY,
    z: origin.z + meanZ,
    slopeX: (covarianceXY * varianceZ - covarianceZY * covarianceXZ) / determinant,
    slopeZ: (covarianceZY * varianceX - covarianceXY * covarianceXZ) / determinant,
  };
}
