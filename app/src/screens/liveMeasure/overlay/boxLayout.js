import { getBoxCorners } from "../../../dimensioning/index.js";
import { getCameraPosition, projectToView } from "../scan/projection.js";

const SIDE_INDICES = [0, 1, 2, 3];
const TOP_OFFSET = 4;

const getNextIndex = (index) => (index + 1) % SIDE_INDICES.length;
const getPreviousIndex = (index) => (index + SIDE_INDICES.length - 1) % SIDE_INDICES.length;

function isSideFacing(corners, sideIndex, baseCenter, cameraPosition) {
  const terms = [0, 2].map((axis) => {
    const midpoint = (corners[sideIndex][axis] + corners[getNextIndex(sideIndex)][axis]) / 2;
    return (midpoint - baseCenter[axis]) * (cameraPosition[axis] - midpoint);
  });
  return terms[0] + terms[1] > 0;
}

function findNearestCornerIndex(corners, [cameraX, , cameraZ]) {
  const distances = SIDE_INDICES.map((index) => Math.hypot(corners[index][0] - cameraX, corners[index][2] - cameraZ));
  return distances.indexOf(Math.min(...distances));
}

/** Lists the twelve edges by corner indices. The three that meet at the nearest base corner have a `dimensionKey`. */
function listEdges(corners, baseCenter, cameraPosition) {
  const isFacing = SIDE_INDICES.map((index) => isSideFacing(corners, index, baseCenter, cameraPosition));
  const isTopFacing = cameraPosition[1] > corners[TOP_OFFSET][1];
  const nearestIndex = findNearestCornerIndex(corners, cameraPosition);
  return SIDE_INDICES.flatMap((index) => {
    const nextIndex = getNextIndex(index);
    const baseKey = index % 2 === 0 ? "lengthCm" : "widthCm";
    return [
      {
        indices: [index, nextIndex],
        isVisible: isFacing[index],
        dimensionKey: [index, nextIndex].includes(nearestIndex) ? baseKey : null,
      },
      {
        indices: [index, index + TOP_OFFSET],
        isVisible: isFacing[index] || isFacing[getPreviousIndex(index)],
        dimensionKey: index === nearestIndex ? "heightCm" : null,
      },
      {
        indices: [index + TOP_OFFSET, nextIndex + TOP_OFFSET],
        isVisible: isFacing[index] || isTopFacing,
        dimensionKey: null,
      },
    ];
  });
}

/**
 * Projects `box` onto the view. Returns `edges` ({start, end, isVisible, dimensionKey}), the `corners` on its visible
 * edges and its `center`, as view points. Edges that reach behind the camera are left out.
 */
export function layOutBox(box, worldToClip, viewSize) {
  const worldCorners = getBoxCorners(box);
  const viewCorners = worldCorners.map((corner) => projectToView(worldToClip, viewSize, corner));
  const edges = listEdges(worldCorners, box.baseCenter, getCameraPosition(worldToClip))
    .map(({ indices, ...edge }) => ({ ...edge, start: viewCorners[indices[0]], end: viewCorners[indices[1]] }))
    .filter(({ start, end }) => start && end);
  const corners = new Set(edges.filter((edge) => edge.isVisible).flatMap(({ start, end }) => [start, end]));
  return { edges, corners: [...corners], center: projectToView(worldToClip, viewSize, box.baseCenter) };
}
