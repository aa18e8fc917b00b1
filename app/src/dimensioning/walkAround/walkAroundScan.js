import { computeMinimumRectangle, getSides } from "../geometry/rectangle.js";
import { REASONS } from "../reasons.js";
import { levelCamera, toSupportPoint } from "../sensing/camera.js";
import { computeSideCoverage, createSectorStore } from "../viewpoints.js";
import { fuseExtents } from "./extentFusion.js";
import { createSampledView, hasFreeSpaceConflict } from "./freeSpace.js";
import { createOutline } from "./outline.js";
import { segmentObject } from "./segmentation.js";
import { chooseSupport } from "./supportChoice.js";
import { continuesAtLowConfidence } from "./unreliableEdge.js";

// `maxDepthSlope` is the depth change, in pixel sizes, that separates two adjacent pixels. Pallets stand close to their
// neighbours and need a strict value; thin protrusions are mostly smear and need a lenient one.
// `minSigmaM` covers the erosion of tips and deck edges, which is the same in every view and so never shows as scatter.
const MODE_SETTINGS = {
  irregular: { allowsTable: true, hasProtrusions: true, maxDepthSlope: 4, minSigmaM: 0.006 },
  pallet: { allowsTable: false, hasProtrusions: false, maxDepthSlope: 2.5, minSigmaM: 0.0075 },
};
// Erosion is a number of pixels, so from far away this exceeds `minSigmaM`.
const MIN_SIGMA_PX = 0.5;
const SECTOR_COUNT = 24;
// Every frame is compared with one earlier view per sector, so fewer sectors bound the cost.
const REFERENCE_SECTOR_COUNT = 8;
// Fewer conflicting frames in a row may be a passer-by or a faulty frame, and are only skipped.
const MAX_CONFLICT_COUNT = 3;
const MIN_LOCKED_VIEW_COUNT = 2;
const INITIAL_AREA_PX = 12000;
// An object whose lowest visible part is higher than this share of its height is not standing on the support.
const MAX_BOTTOM_SHARE = 0.6;
// From less than about half a circle, too much of the far side is in the object's own shadow.
const MIN_ARC_RADIANS = (140 * Math.PI) / 180;
const MIN_GOOD_COVERAGE = 0.5;

/** The arc around `center` that contains all `positions`: a full turn less the widest gap between them. */
function computeArc(center, positions) {
  const azimuths = positions.map(({ x, z }) => Math.atan2(z - center.z, x - center.x)).sort((a, b) => a - b);
  const gaps = azimuths.map((azimuth, index) => (azimuths[index + 1] ?? azimuths[0] + 2 * Math.PI) - azimuth);
  return 2 * Math.PI - Math.max(...gaps);
}

function measureOutlines(outlines, support, settings) {
  const { rectangle, heightM, sigmaM } = fuseExtents(outlines, settings.hasProtrusions);
  const positions = outlines.map((outline) => outline.cameraPosition);
  const pixelSizeM = Math.min(...outlines.map((outline) => outline.pixelSizeM));
  const isBounded = sigmaM !== null && computeArc(rectangle, positions) >= MIN_ARC_RADIANS;
  const isCovered = getSides(rectangle).every((side) => computeSideCoverage(side, positions) >= MIN_GOOD_COVERAGE);
  return {
    rectangle,
    heightM,
    support,
    sigmaM: isBounded ? Math.max(sigmaM, settings.minSigmaM, MIN_SIGMA_PX * pixelSizeM) : null,
    reason: isBounded ? null : REASONS.WALK_AROUND,
    pendingReason: isCovered ? null : REASONS.WALK_AROUND,
    isLocked: outlines.length >= MIN_LOCKED_VIEW_COUNT,
  };
}

function getRejectionReason(camera, region, outline) {
  if (region.touchesBorder) return REASONS.CUT_OFF;
  if (continuesAtLowConfidence(camera, region)) return REASONS.NO_DEPTH;
  return outline.bottomM > MAX_BOTTOM_SHARE * outline.surfaceTopM ? REASONS.NO_SUPPORT : null;
}

/**
 * Irregular and Pallet modes: keeps one outline per direction and bounds them all. Only views that show the whole
 * object count. See dimensioner.js for the scan interface.
 */
export function createWalkAroundScan(target, mode) {
  const settings = MODE_SETTINGS[mode];
  let outlineStore = null;
  let referenceStore = null;
  let conflictCount = 0;
  let expectedAreaPx = INITIAL_AREA_PX;
  let measurement = null;

  /** Fuses a view of the whole object, unless it contradicts the earlier ones. Lasting conflict discards those. */
  function fuseView(sampledView, outline, support) {
    const { camera } = sampledView;
    const hasConflict = referenceStore?.getItems().some((reference) => hasFreeSpaceConflict(reference, sampledView));
    if (hasConflict && ++conflictCount < MAX_CONFLICT_COUNT) return { reason: REASONS.TRACKING_LIMITED };
    if (hasConflict || outlineStore === null) {
      const center = computeMinimumRectangle(outline.hull);
      outlineStore = createSectorStore(center, SECTOR_COUNT);
      referenceStore = createSectorStore(center, REFERENCE_SECTOR_COUNT);
    }
    conflictCount = 0;
    outlineStore.putItem(camera.position, outline);
    referenceStore.putItem(camera.position, sampledView);
    measurement = measureOutlines(outlineStore.getItems(), support, settings);
    return { reason: null, camera, isRestarted: hasConflict };
  }

  function addView(view) {
    const known = outlineStore && measurement;
    const support = chooseSupport(view, known?.support, settings.allowsTable);
    if (!support) return { reason: REASONS.NO_SUPPORT };
    const camera = levelCamera(view.camera, support);
    const supportTarget = toSupportPoint(support, target);
    const region = segmentObject(camera, {
      overview: view.overview,
      target: supportTarget,
      known,
      expectedAreaPx,
      settings,
    });
    if (region === null) return { reason: REASONS.NO_OBJECT };
    expectedAreaPx = region.areaPx;

    const outline = createOutline(camera, region, known ? { ...known.rectangle, y: known.heightM / 2 } : supportTarget);
    if (outline.front.length === 0) return { reason: REASONS.NO_OBJECT };
    const reason = getRejectionReason(camera, region, outline);
    if (reason) {
      if (known) return { reason, isObjectSeen: true };
      measurement = { ...measureOutlines([outline], support, settings), reason };
      return { reason, camera };
    }
    return fuseView(createSampledView(camera, region.surfels), outline, support);
  }

  return { addView, getAnchor: () => target, getMeasurement: () => measurement };
}
