// Turns the simulator's primitives into flat-shaded world polygons, `{points, fill, opacity?}`, ordered back to front.
import { Color, MathUtils } from "three";

import { rotateAboutY } from "../../simulator/primitives.js";

const CARDBOARD_COLOR = "#D3A96F";
const WOOD_COLOR = "#EBD7B2";
const MACHINE_COLORS = { box: "#6CC3CF", cylinder: "#C5CBD3" };
const LIGHT_DIRECTION = [-0.45, 0, 0.89];
const CYLINDER_SIDE_COUNT = 20;
const CONTACT_TOLERANCE_M = 0.001;
const BOX_FOOTPRINT = [
  [-1, 1],
  [1, 1],
  [1, -1],
  [-1, -1],
];

// A decal is a rectangle `[left, bottom, right, top]` in fractions of its face.
const TAPE = { rectangle: [0, 0.43, 1, 0.57], fill: "#E9CF9F" };
const TAPE_END = { rectangle: [0.43, 0.72, 0.57, 1], fill: "#E9CF9F", opacity: 0.45 };
const LABEL = [
  { rectangle: [0.16, 0.28, 0.52, 0.72], fill: "#F4F2EC" },
  { rectangle: [0.19, 0.62, 0.4, 0.66], fill: "#55565A" },
  { rectangle: [0.19, 0.55, 0.46, 0.57], fill: "#9A9BA0" },
  ...[0.19, 0.215, 0.26, 0.285, 0.33, 0.37, 0.395, 0.44, 0.475].map((left, index) => ({
    rectangle: [left, 0.33, left + (index % 3 === 1 ? 0.026 : 0.012), 0.49],
    fill: "#2A2B2E",
  })),
];
const CARTON_SEAMS = [
  [0.33, 0, 0.337, 1],
  [0.663, 0, 0.67, 1],
  [0, 0, 1, 0.025],
].map((rectangle) => ({ rectangle, fill: "#000000", opacity: 0.3 }));
const VENTS = [0.3, 0.42, 0.54, 0.66].map((bottom) => ({
  rectangle: [0.12, bottom, 0.5, bottom + 0.05],
  fill: "#000000",
  opacity: 0.35,
}));

function getAppearance(mode, { role, shape, size }) {
  if (role === "pallet") return { color: WOOD_COLOR };
  if (mode === "irregular") {
    return { color: MACHINE_COLORS[shape], sideDecals: shape === "box" && size[1] > 0.2 ? [VENTS, [], VENTS] : [] };
  }
  if (size[0] > 1) return { color: CARDBOARD_COLOR, sideDecals: BOX_FOOTPRINT.map(() => CARTON_SEAMS) };
  return { color: CARDBOARD_COLOR, topDecals: [TAPE], sideDecals: [LABEL, [TAPE_END], [], [TAPE_END]] };
}

function getFootprint({ shape }) {
  if (shape === "box") return BOX_FOOTPRINT;
  return Array.from({ length: CYLINDER_SIDE_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CYLINDER_SIDE_COUNT;
    return [Math.sin(angle), Math.cos(angle)];
  });
}

/** Maps a point of the primitive's own space, which spans -1 to 1 on each axis, to the world. */
function toWorldPoint({ center, size, yawRadians }, unitPoint) {
  const offset = unitPoint.map((value, axis) => (value * size[axis]) / 2);
  return rotateAboutY(offset, yawRadians).map((value, axis) => value + center[axis]);
}

function getLocalOffset({ center, yawRadians }, worldPoint) {
  const offset = worldPoint.map((value, axis) => value - center[axis]);
  return rotateAboutY(offset, -yawRadians);
}

function createRectangle(getFacePoint, { rectangle: [left, bottom, right, top], ...paint }) {
  const corners = [
    [left, bottom],
    [right, bottom],
    [right, top],
    [left, top],
  ];
  return { points: corners.map(([u, v]) => getFacePoint(u, v)), ...paint };
}

function listSidePolygons(primitive, { color, sideDecals = [] }, cameraOffset) {
  const footprint = getFootprint(primitive);
  return footprint.flatMap(([startX, startZ], index) => {
    const [endX, endZ] = footprint[(index + 1) % footprint.length];
    const [normalX, normalZ] = [startZ - endZ, endX - startX];
    const [cameraX, cameraZ] = [0, 2].map((axis) => (2 * cameraOffset[axis]) / primitive.size[axis]);
    if (normalX * (cameraX - startX) + normalZ * (cameraZ - startZ) <= 0) return [];
    const illumination = (normalX * LIGHT_DIRECTION[0] + normalZ * LIGHT_DIRECTION[2]) / Math.hypot(normalX, normalZ);
    const fill = new Color(color).multiplyScalar(0.5 + 0.17 * illumination).getStyle();
    const getFacePoint = (u, v) =>
      toWorldPoint(primitive, [MathUtils.lerp(startX, endX, u), 2 * v - 1, MathUtils.lerp(startZ, endZ, u)]);
    const paints = [{ rectangle: [0, 0, 1, 1], fill }, ...(sideDecals[index] ?? [])];
    return paints.map((paint) => createRectangle(getFacePoint, paint));
  });
}

function listTopPolygons(primitive, { color, topDecals = [] }, cameraOffset) {
  if (cameraOffset[1] <= primitive.size[1] / 2) return [];
  const points = getFootprint(primitive).map(([x, z]) => toWorldPoint(primitive, [x, 1, z]));
  const getFacePoint = (u, v) => toWorldPoint(primitive, [2 * u - 1, 1, 2 * v - 1]);
  return [{ points, fill: color }, ...topDecals.map((decal) => createRectangle(getFacePoint, decal))];
}

/** Three translucent layers of growing size make a soft contact shadow on the floor. */
function listShadowPolygons(primitive) {
  return [0.03, 0.08, 0.15].map((marginM) => {
    const size = primitive.size.map((extent) => extent + marginM);
    const points = getFootprint(primitive).map(([x, z]) => toWorldPoint({ ...primitive, size }, [x, 0, z]));
    return { points: points.map(([x, , z]) => [x, 0, z]), fill: "#000000", opacity: 0.07 };
  });
}

/** Whether a plane that separates two primitives of equal yaw has `front` and the camera on the same side. */
function isBehind(back, front, cameraPosition) {
  const [frontOffset, cameraOffset] = [front.center, cameraPosition].map((point) => getLocalOffset(back, point));
  const axis = [1, 0, 2].find(
    (index) => Math.abs(frontOffset[index]) + CONTACT_TOLERANCE_M >= (back.size[index] + front.size[index]) / 2,
  );
  return Math.sign(frontOffset[axis]) * cameraOffset[axis] > back.size[axis] / 2;
}

function sortBackToFront(primitives, cameraPosition) {
  if (primitives.length === 0) return [];
  const isRearmost = (candidate) =>
    !primitives.some((other) => other !== candidate && isBehind(other, candidate, cameraPosition));
  const rearmost = primitives.find(isRearmost) ?? primitives[0];
  const others = primitives.filter((primitive) => primitive !== rearmost);
  return [rearmost, ...sortBackToFront(others, cameraPosition)];
}

/** The joints of a concrete floor, in pieces, so that those behind the camera can be left out. */
function listFloorPolygons(yawRadians) {
  const offsetsM = [-4.1, -2.7, -1.3, 0.1, 1.5, 2.9];
  const getFloorPoints = [(u, v) => [u, 0, v], (u, v) => [v, 0, u]];
  return getFloorPoints.flatMap((getFloorPoint) =>
    offsetsM.flatMap((jointM) =>
      offsetsM.map((startM) =>
        createRectangle((u, v) => rotateAboutY(getFloorPoint(u, v), yawRadians), {
          rectangle: [jointM + 0.6, startM + 0.6, jointM + 0.612, startM + 2],
          fill: "#000000",
          opacity: 0.16,
        }),
      ),
    ),
  );
}

export function listScenePolygons({ mode, objects }, cameraPosition) {
  const solids = objects.filter(({ role }) => role !== "floor");
  const solidPolygons = sortBackToFront(solids, cameraPosition).flatMap((primitive) => {
    const appearance = getAppearance(mode, primitive);
    const cameraOffset = getLocalOffset(primitive, cameraPosition);
    return [listSidePolygons, listTopPolygons].flatMap((listPolygons) =>
      listPolygons(primitive, appearance, cameraOffset),
    );
  });
  return [...listFloorPolygons(solids[0].yawRadians), ...solids.flatMap(listShadowPolygons), ...solidPolygons];
}
