// A scan measures one object. Both kinds of scan offer:
//   addView({ camera, overview, supports }) -> { reason, camera, isObjectSeen, isRestarted }: why the view was not
//     used, its levelled camera if it belongs in the point cloud, whether an unused view still showed the object, and
//     whether the earlier views were discarded
//   getAnchor() -> a world point on the object
//   getMeasurement() -> null | { rectangle, heightM, support, sigmaM, reason, pendingReason, isLocked }
import { createBoxScan } from "./box/boxScan.js";
import { createBox, getBoxSides, toPoint } from "./geometry/box.js";
import { getPlaneHeight } from "./geometry/levelPlane.js";
import { createFootprintTest, getHorizontalDistance } from "./geometry/rectangle.js";
import { pickPixel } from "./picking.js";
import { collectPointCloud } from "./pointCloud.js";
import { gradeMeasurement, toUncertaintyCm } from "./quality.js";
import { REASONS } from "./reasons.js";
import { createCamera, getCameraDistance, isInImage, projectPoint } from "./sensing/camera.js";
import { MIN_OBJECT_HEIGHT_M, findSupportPlanes, isOnLevelSurface } from "./sensing/supportPlanes.js";
import { sampleOverview } from "./sensing/surfels.js";
import { computeSideCoverage, createSectorStore } from "./viewpoints.js";
import { createWalkAroundScan } from "./walkAround/walkAroundScan.js";

const SCAN_FACTORIES = { box: createBoxScan, irregular: createWalkAroundScan, pallet: createWalkAroundScan };
const MIN_DISTANCE_M = 0.2;
const MAX_DISTANCE_M = 4.5;
const MIN_OVERVIEW_SURFEL_COUNT = 30;
const KEYFRAME_SECTOR_COUNT = 12;
const OBJECT_MARGIN_M = 0.03;
// A crosshair that stays this close to an unusable target is still on it.
const SAME_TARGET_RADIUS_M = 0.15;
// When the object goes unconfirmed for this many frames in a row, it may have been moved or replaced.
// Its result first stops being offered for capture, and is then discarded.
const STALE_FRAME_COUNT = 10;
const EXPIRED_FRAME_COUNT = 40;

function createEmptyEstimate(reason) {
  return { quality: "poor", reason, box: null, uncertaintyCm: null, sideCoverage: [0, 0, 0, 0] };
}

function isOnObject(point, measurement) {
  if (!measurement) return false;
  const heightM = point.y - getPlaneHeight(measurement.support, point.x, point.z);
  const isWithinHeight = heightM > MIN_OBJECT_HEIGHT_M && heightM < measurement.heightM + OBJECT_MARGIN_M;
  return isWithinHeight && createFootprintTest(measurement.rectangle, OBJECT_MARGIN_M)(point);
}

/** Returns { reason }, or the view that a scan takes. */
function prepareView(camera, anchor) {
  const distanceM = getCameraDistance(camera, anchor);
  if (distanceM < MIN_DISTANCE_M) return { reason: REASONS.TOO_CLOSE };
  if (distanceM > MAX_DISTANCE_M) return { reason: REASONS.TOO_FAR };
  if (!isInImage(camera, projectPoint(camera, anchor))) return { reason: REASONS.NO_OBJECT };
  const overview = sampleOverview(camera);
  if (overview.length < MIN_OVERVIEW_SURFEL_COUNT) return { reason: REASONS.NO_DEPTH };
  const supports = findSupportPlanes(overview, anchor);
  if (supports.length > 0) return { camera, overview, supports };
  return { reason: isOnLevelSurface(overview, anchor) ? REASONS.NO_OBJECT : REASONS.NO_SUPPORT };
}

function buildEstimate(mode, { scan, keyframes, unconfirmedFrameCount }, frameReason) {
  const measurement = scan.getMeasurement();
  if (measurement === null) return createEmptyEstimate(frameReason);
  const { rectangle, heightM, support, sigmaM, reason, pendingReason } = measurement;
  const box = createBox(rectangle, getPlaneHeight(support, rectangle.x, rectangle.z), heightM);
  const positions = keyframes.getItems().map((camera) => camera.position);
  const sideCoverage = getBoxSides(box).map((side) => computeSideCoverage(side, positions));
  if (reason || unconfirmedFrameCount >= STALE_FRAME_COUNT) {
    return { quality: "poor", reason: frameReason ?? reason, box, uncertaintyCm: null, sideCoverage };
  }
  const uncertaintyCm = toUncertaintyCm(sigmaM);
  const grade = gradeMeasurement({ mode, box, uncertaintyCm, pendingReason });
  const nextAction = grade.quality === "good" ? null : (frameReason ?? grade.reason);
  return { quality: grade.quality, reason: nextAction, box, uncertaintyCm, sideCoverage };
}

/** Whether an unlocked `session` is still about the object at `point`. */
function isAimedAtSession(point, { scan, unconfirmedFrameCount }) {
  if (!isOnObject(point, scan.getMeasurement())) return false;
  return unconfirmedFrameCount === 0 || getHorizontalDistance(point, scan.getAnchor()) < SAME_TARGET_RADIUS_M;
}

/** Creates the stateful engine for `mode`: "box", "irregular" or "pallet". See index.js. */
export function createDimensioner({ mode }) {
  if (!Object.keys(SCAN_FACTORIES).includes(mode)) {
    throw new Error(`Unknown mode "${mode}"; expected box, irregular or pallet`);
  }
  let selectedTarget = null;
  let session = null;
  let trackingEpoch;
  let estimate = createEmptyEstimate(REASONS.NO_DEPTH);

  function startSession(target) {
    const keyframes = createSectorStore(target, KEYFRAME_SECTOR_COUNT);
    session = { scan: SCAN_FACTORIES[mode](target, mode), keyframes, unconfirmedFrameCount: 0 };
  }

  function reset() {
    selectedTarget = null;
    session = null;
    estimate = createEmptyEstimate(REASONS.NO_DEPTH);
  }

  function setTarget(worldPoint) {
    if (worldPoint?.length !== 3 || !worldPoint.every(Number.isFinite)) return;
    selectedTarget = toPoint(worldPoint);
    const measurement = session?.scan.getMeasurement();
    if (measurement?.isLocked && isOnObject(selectedTarget, measurement)) return;
    session = null;
    estimate = createEmptyEstimate(REASONS.HOLD_STEADY);
  }

  /** Starts a session at the selected target or, until a scan has locked on, follows the crosshair. */
  function updateSession(camera) {
    if (selectedTarget) {
      if (session === null) startSession(selectedTarget);
      return;
    }
    // A box takes only a few frames to measure again, so the next one is picked up as soon as this one is stale.
    const isReleased = mode === "box" && session?.unconfirmedFrameCount >= STALE_FRAME_COUNT;
    if (session?.scan.getMeasurement()?.isLocked && !isReleased) return;
    const crosshairPoint = pickPixel(camera, { u: (camera.width - 1) / 2, v: (camera.height - 1) / 2 });
    if (crosshairPoint && !(session && isAimedAtSession(crosshairPoint, session))) startSession(crosshairPoint);
  }

  function measureFrame(frame) {
    if (session?.unconfirmedFrameCount >= EXPIRED_FRAME_COUNT) session = null;
    const camera = createCamera(frame);
    if (camera) updateSession(camera);
    if (session === null) return createEmptyEstimate(REASONS.NO_DEPTH);
    const view = camera ? prepareView(camera, session.scan.getAnchor()) : { reason: REASONS.NO_DEPTH };
    const result = view.reason ? view : session.scan.addView(view);
    if (result.isRestarted) session.keyframes = createSectorStore(session.scan.getAnchor(), KEYFRAME_SECTOR_COUNT);
    if (result.camera) session.keyframes.putItem(result.camera.position, result.camera);
    session.unconfirmedFrameCount = result.reason && !result.isObjectSeen ? session.unconfirmedFrameCount + 1 : 0;
    return buildEstimate(mode, session, result.reason);
  }

  function addFrame(frame) {
    const epoch = frame?.trackingEpoch ?? trackingEpoch;
    if (trackingEpoch !== undefined && epoch !== trackingEpoch) reset();
    trackingEpoch = epoch;
    if (frame?.trackingState === "lost") {
      session = null;
      estimate = createEmptyEstimate(REASONS.TRACKING_LOST);
    } else if (frame?.trackingState === "limited") {
      estimate = { ...estimate, quality: "poor", reason: REASONS.TRACKING_LIMITED };
    } else {
      estimate = measureFrame(frame);
    }
    return estimate;
  }

  function getPointCloud(maxPointCount) {
    if (session === null || estimate.box === null) return new Float32Array(0);
    const [x, , z] = estimate.box.baseCenter;
    return collectPointCloud(session.keyframes.getItems(), { ...estimate.box, baseCenter: [x, 0, z] }, maxPointCount);
  }

  return { setTarget, addFrame, getEstimate: () => estimate, getPointCloud, reset };
}
