import { getSideOffset, getSidePosition, getSides, moveSides } from "../geometry/rectangle.js";
import { computeMean, computeMedian } from "../geometry/statistics.js";
import { REASONS } from "../reasons.js";
import { computeOutwardDeviation, estimateBulge, estimateErosion } from "./bulge.js";
import { collectCornerEvidence, collectFaceEvidence, collectTopEdgeEvidence } from "./sideEvidence.js";

const COARSE_PROBE_COUNT = 7;
const FINE_PROBE_COUNT = 13;
const MIN_STRAIGHT_SHARE = 0.7;
const AGREEMENT_SIGMAS = 4;
const MAX_PASS_COUNT = 3;
const SETTLED_SHIFT_M = 0.01;
// Errors along one side are correlated, so this share of its scatter does not average out.
const CORRELATED_SCATTER_SHARE = 0.5;
// The sigmas of sideEvidence.js cover this much noise, that of a phone's LiDAR at about 1 m. Any more is added to them.
const NOMINAL_NOISE_M = 0.003;

function toSideCoordinates(side, point) {
  return { along: getSidePosition(side, point), offset: getSideOffset(side, point) };
}

/** The points of `evidence` near one straight line, which is found from the median slope of distant pairs. */
function selectStraightPoints(side, { points, toleranceM }) {
  const samples = points.map((point) => toSideCoordinates(side, point)).sort((a, b) => a.along - b.along);
  const half = samples.length >> 1;
  const slopes = samples.slice(half).map((sample, index) => {
    return (sample.offset - samples[index].offset) / Math.max(toleranceM, sample.along - samples[index].along);
  });
  const slope = computeMedian(slopes);
  const getIntercept = ({ along, offset }) => offset - slope * along;
  const intercept = computeMedian(samples.map(getIntercept));
  return points.filter((point) => Math.abs(getIntercept(toSideCoordinates(side, point)) - intercept) <= toleranceM);
}

function checkStraightness(side, evidence) {
  if (evidence.reason) return evidence;
  const points = selectStraightPoints(side, evidence);
  const isStraight = points.length >= MIN_STRAIGHT_SHARE * evidence.points.length;
  return isStraight ? { ...evidence, points } : { reason: REASONS.NOT_A_BOX };
}

/** The rotation that best aligns all four sides with their points, by weighted least squares. */
function computeYawCorrection(sides, evidences) {
  let covariance = 0;
  let variance = 0;
  evidences.forEach(({ points, sigmaM }, sideIndex) => {
    if (!points) return;
    const samples = points.map((point) => toSideCoordinates(sides[sideIndex], point));
    const meanAlong = computeMean(samples.map(({ along }) => along));
    covariance += computeMean(samples.map(({ along, offset }) => (along - meanAlong) * offset)) / sigmaM ** 2;
    variance += computeMean(samples.map(({ along }) => (along - meanAlong) ** 2)) / sigmaM ** 2;
  });
  return variance > 0 ? Math.atan(covariance / variance) : 0;
}

/** A face if it is in view. Otherwise the top edge, refined by an upright edge that agrees with it. */
function collectBestEvidence(context, side) {
  const faceEvidence = collectFaceEvidence(context, side, FINE_PROBE_COUNT);
  if (faceEvidence) return checkStraightness(side, faceEvidence);
  const topEvidence = checkStraightness(side, collectTopEdgeEvidence(context, side, FINE_PROBE_COUNT));
  const cornerEvidence = topEvidence.reason ? null : collectCornerEvidence(context, side, topEvidence.sigmaM);
  if (cornerEvidence === null) return topEvidence;
  const getMedianOffset = ({ points }) => computeMedian(points.map((point) => getSideOffset(side, point)));
  const differenceM = Math.abs(getMedianOffset(cornerEvidence) - getMedianOffset(topEvidence));
  const straightEvidence = checkStraightness(side, cornerEvidence);
  const isAgreeing = differenceM < topEvidence.toleranceM + AGREEMENT_SIGMAS * topEvidence.sigmaM;
  return isAgreeing && !straightEvidence.reason ? straightEvidence : topEvidence;
}

function collectCoarseEvidence(context, side) {
  return checkStraightness(side, collectTopEdgeEvidence(context, side, COARSE_PROBE_COUNT));
}

function fitSide(side, { points, sigmaM, quantizationM, isRagged, reason }, noiseM) {
  if (reason) return { reason, offsetM: 0, bulgeM: 0 };
  const offsets = points.map((point) => getSideOffset(side, point));
  const offsetM = computeMean(offsets);
  const deviationM = computeOutwardDeviation(offsets, offsetM);
  const bulgeM = isRagged
    ? estimateErosion(deviationM, quantizationM)
    : estimateBulge(deviationM, Math.hypot(noiseM, quantizationM));
  // Each of the two sides of a dimension takes half of the variance.
  const excessNoiseM = Math.sqrt(Math.max(0, noiseM ** 2 - NOMINAL_NOISE_M ** 2) / 2);
  const scatterM = CORRELATED_SCATTER_SHARE * Math.max(deviationM, bulgeM);
  return { offsetM, bulgeM, sigmaM: Math.hypot(sigmaM, scatterM, excessNoiseM) };
}

/** One pass: gathers evidence around `rectangle`, then turns it and moves each located side onto its points. */
function refineRectangle(camera, top, rectangle, collectEvidence) {
  const sides = getSides(rectangle);
  const evidences = sides.map((side) => collectEvidence({ camera, top, sides }, side));
  const yawCorrection = computeYawCorrection(sides, evidences);
  const turned = { ...rectangle, yaw: rectangle.yaw + yawCorrection };
  const sideFits = getSides(turned).map((side, sideIndex) => fitSide(side, evidences[sideIndex], top.noiseM));
  const offsets = sideFits.map(({ offsetM }) => offsetM);
  const shiftM = Math.max(...offsets.map(Math.abs), Math.abs(yawCorrection) * Math.max(...rectangle.halfSizes));
  return { rectangle: moveSides(turned, offsets), sideFits, shiftM };
}

/**
 * Refines the `roughRectangle` of the face `top`. Visible faces are fitted as planes, and hidden ones from edges.
 * Returns { rectangle, sideFits }, with { sigmaM } for each located side and { reason } for the others.
 */
export function fitFootprint(camera, top, roughRectangle) {
  let fit = refineRectangle(camera, top, roughRectangle, collectCoarseEvidence);
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    fit = refineRectangle(camera, top, fit.rectangle, collectBestEvidence);
    if (fit.shiftM < SETTLED_SHIFT_M) break;
  }
  const bulges = fit.sideFits.map(({ bulgeM }) => bulgeM);
  return { rectangle: moveSides(fit.rectangle, bulges), sideFits: fit.sideFits };
}

export function countLocatedSides({ sideFits }) {
  return sideFits.filter((sideFit) => !sideFit.reason).length;
}
