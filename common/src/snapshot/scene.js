import {
  BoxGeometry,
  BufferAttribute,
  BufferGeometry,
  CapsuleGeometry,
  Color,
  EdgesGeometry,
  LineBasicMaterial,
  LineSegments,
  MathUtils,
  Mesh,
  MeshBasicMaterial,
  PerspectiveCamera,
  Points,
  PointsMaterial,
  Scene,
  Vector3,
} from "three";

import { COLORS, DIMENSION_TONES, TONES } from "../tokens.js";

const CM_PER_M = 100;
const FIELD_OF_VIEW_DEGREES = 28;
const INITIAL_PITCH_RADIANS = 0.42;
const PITCH_RANGE_RADIANS = [-0.2, 1.5];
const ZOOM_RANGE = [0.6, 3];
const BASE_COLOR = new Color(TONES.violet.bright);
const TOP_COLOR = new Color("#4FD8F0");
const OUTLINE_OPACITY = 0.3;
const POINT_OPACITY = 0.85;
// Sizes relative to the radius of the box's bounding sphere, so that a parcel and a pallet look alike.
const POINT_SIZE_RATIO = 0.032;
const EDGE_LAYERS = [
  { radiusRatio: 0.011, opacity: 1 },
  { radiusRatio: 0.028, opacity: 0.25 },
];
const UP = new Vector3(0, 1, 0);

function createPointCloud(points, heightM, radiusM) {
  const pointColors = new Float32Array(points.length);
  const color = new Color();
  for (let offset = 0; offset < points.length; offset += 3) {
    color.lerpColors(BASE_COLOR, TOP_COLOR, MathUtils.clamp(points[offset + 1] / heightM, 0, 1) ** 2);
    color.toArray(pointColors, offset);
  }
  const geometry = new BufferGeometry()
    .setAttribute("position", new BufferAttribute(points, 3))
    .setAttribute("color", new BufferAttribute(pointColors, 3));
  const material = new PointsMaterial({
    size: POINT_SIZE_RATIO * radiusM,
    vertexColors: true,
    transparent: true,
    opacity: POINT_OPACITY,
  });
  return new Points(geometry, material);
}

function createOutline(size) {
  const geometry = new EdgesGeometry(new BoxGeometry(size.x, size.y, size.z).translate(0, size.y / 2, 0));
  const material = new LineBasicMaterial({ color: COLORS.inverseText, transparent: true, opacity: OUTLINE_OPACITY });
  return new LineSegments(geometry, material);
}

// WebGL draws lines one pixel wide, so a coloured edge is a capsule inside a translucent one.
function createHaloedEdge(start, edgeVector, color, radiusM) {
  return EDGE_LAYERS.map(({ radiusRatio, opacity }) => {
    const material = new MeshBasicMaterial({ color, opacity, transparent: true, depthTest: false });
    const mesh = new Mesh(new CapsuleGeometry(radiusRatio * radiusM, edgeVector.length()), material);
    mesh.position.copy(start).addScaledVector(edgeVector, 0.5);
    mesh.quaternion.setFromUnitVectors(UP, edgeVector.clone().normalize());
    return mesh;
  });
}

/** The base corner between the sides that hold the most points. A box is often scanned from only two sides. */
function findFrontCorner(points, size) {
  const sum = new Vector3();
  const point = new Vector3();
  for (let offset = 0; offset < points.length; offset += 3) {
    if (point.fromArray(points, offset).y < size.y / 2) sum.add(point);
  }
  return new Vector3(sum.x < 0 ? -size.x : size.x, 0, sum.z < 0 ? -size.z : size.z).divideScalar(2);
}

function createDimensionEdges(frontCorner, size, radiusM) {
  const edgeVectors = {
    lengthCm: new Vector3(-2 * frontCorner.x, 0, 0),
    widthCm: new Vector3(0, 0, -2 * frontCorner.z),
    heightCm: new Vector3(0, size.y, 0),
  };
  return Object.entries(edgeVectors).flatMap(([key, edgeVector]) =>
    createHaloedEdge(frontCorner, edgeVector, TONES[DIMENSION_TONES[key]].bright, radiusM),
  );
}

/**
 * Builds the three.js scene of a 3D snapshot: `points` (see `encodePly`) coloured by height, inside the box of
 * `dimensions`. The caller owns the renderer, and renders again after `rotateBy`, `zoomBy` or `setAspect`.
 */
export function createSnapshotScene({ points, dimensions: { lengthCm, widthCm, heightCm } }) {
  const size = new Vector3(lengthCm, heightCm, widthCm).divideScalar(CM_PER_M);
  const radiusM = size.length() / 2;
  const center = new Vector3(0, size.y / 2, 0);
  const frontCorner = findFrontCorner(points, size);
  const yawRadians = Math.atan2(Math.sign(frontCorner.x), Math.sign(frontCorner.z));
  const orbit = { yawRadians, pitchRadians: INITIAL_PITCH_RADIANS, zoom: 1 };

  const scene = new Scene();
  scene.background = new Color(COLORS.ink);
  scene.add(createPointCloud(points, size.y, radiusM), createOutline(size));
  scene.add(...createDimensionEdges(frontCorner, size, radiusM));
  const camera = new PerspectiveCamera(FIELD_OF_VIEW_DEGREES, 1, radiusM / 20, radiusM * 100);

  function updateCamera() {
    const halfAngleTangent = Math.tan(MathUtils.degToRad(FIELD_OF_VIEW_DEGREES / 2)) * Math.min(1, camera.aspect);
    const distanceM = radiusM / Math.sin(Math.atan(halfAngleTangent)) / orbit.zoom;
    camera.position.setFromSphericalCoords(distanceM, Math.PI / 2 - orbit.pitchRadians, orbit.yawRadians).add(center);
    camera.lookAt(center);
    camera.updateProjectionMatrix();
  }
  updateCamera();

  return {
    scene,
    camera,
    /** Positive deltas turn the object as a drag to the right and downwards would. */
    rotateBy(deltaYawRadians, deltaPitchRadians) {
      orbit.yawRadians -= deltaYawRadians;
      orbit.pitchRadians = MathUtils.clamp(orbit.pitchRadians + deltaPitchRadians, ...PITCH_RANGE_RADIANS);
      updateCamera();
    },
    /** A `factor` above 1 enlarges the object. */
    zoomBy(factor) {
      orbit.zoom = MathUtils.clamp(orbit.zoom * factor, ...ZOOM_RANGE);
      updateCamera();
    },
    setAspect(aspect) {
      camera.aspect = aspect;
      updateCamera();
    },
    dispose() {
      for (const { geometry, material } of scene.children) {
        geometry.dispose();
        material.dispose();
      }
    },
  };
}
