// Points this close to a hull edge are left out, which keeps the hull of a round object short.
const TOLERANCE_M = 0.0005;

function findFarthestPoint(points, { x, z }) {
  let farthest = points[0];
  let maxSquaredDistance = 0;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const squaredDistance = (point.x - x) * (point.x - x) + (point.z - z) * (point.z - z);
    if (squaredDistance <= maxSquaredDistance) continue;
    maxSquaredDistance = squaredDistance;
    farthest = point;
  }
  return farthest;
}

/** Appends the hull vertices from `start` up to, but not including, `end`. */
function appendVertices(hull, points, start, end) {
  const { x, z } = start;
  const edgeX = end.x - x;
  const edgeZ = end.z - z;
  const minCrossProduct = TOLERANCE_M * Math.sqrt(edgeX * edgeX + edgeZ * edgeZ);
  const outside = [];
  let apex = null;
  let maxCrossProduct = minCrossProduct;
  for (let index = 0; index < points.length; index++) {
    const point = points[index];
    const crossProduct = edgeZ * (point.x - x) - edgeX * (point.z - z);
    if (crossProduct <= minCrossProduct) continue;
    outside[outside.length] = point;
    if (crossProduct > maxCrossProduct) {
      maxCrossProduct = crossProduct;
      apex = point;
    }
  }
  if (apex === null) {
    hull.push(start);
    return;
  }
  appendVertices(hull, outside, start, apex);
  appendVertices(hull, outside, apex, end);
}

/** Convex hull of `points` in plan view. Quickhull needs no sort, which is slow without a JIT. */
export function computeConvexHull(points) {
  if (points.length < 3) return points;
  const first = findFarthestPoint(points, points[0]);
  const second = findFarthestPoint(points, first);
  const hull = [];
  appendVertices(hull, points, first, second);
  appendVertices(hull, points, second, first);
  return hull;
}
