import { getSideOffset, getSidePosition, getSides, moveSides } from "../geometry/rectangle.js";
import { computeMean, computeMedian } from "../geometry/statistics.js";
import { REASONS } from "../reasons.js";
import { computeOutwardDeviation, estimateBulge } from "./bulge.js";
import { collectEdgeEvidence, collectFaceEvidence } from "./sideEvidence.js";

const COARSE_PROBE_COUNT = 7;
const FINE_PROBE_COUNT = 13;
const MIN_STRAIGHT_SHARE = 0.7;
const MAX_PASS_COUNT = 3;
const SETTLED_SHIFT_M = 0.01;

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
  let [covariance, variance] = [0, 0];
  evidences.forEach(({ points, sigmaM }, sideIndex) => {
    if (!points) return;
    const samples = points.map((point) => toSideCoordinates(sides[sideIndex], point));
    const meanAlong = computeMean(samples.map(({ along }) => along));
    covariance += computeMean(samples.map(({ along, offset }) => (along - meanAlong) * offset)) / sigmaM ** 2;
    variance += computeMean(samples.map(({ along }) => (along - meanAlong) ** 2)) / sigmaM ** 2;
  });
  return variance > 0 ? Math.atan(covariance / variance) : 0;
}

/** One pass: gathers evidence around `rectangle`, then turns it and moves each located side onto its points. */
function refineRectangle(rectangle, noiseM, collectEvidence) {
  const sides = getSides(rectangle);
  const evidences = sides.map((side) => checkStraightness(side, collectEvidence({ side, sides })));
  const yawCorrection = computeYawCorrection(sides, evidences);
  const turned = { ...rectangle, yaw: rectangle.yaw + yawCorrection };
  const sideFits = getSides(turned).map((side, sideIndex) => {
    const { points, sigmaM, quantizationM, isRagged, reason } = evidences[sideIndex];
    if (reason) return { reason, offsetM: 0, bulgeM: 0 };
    const offsets = points.map((point) => getSideOffset(side, point));
    const offsetM = computeMean(offsets);
    const variance = computeMean(offsets.map((offset) => (offset - offsetM) ** 2));
    const deviationM = computeOutwardDeviation(offsets, offsetM);
    // Missing readings only ever shorten an edge, so a ragged one is taken near its outer points.
    const bulgeM = Math.max(estimateBulge(deviationM, Math.hypot(noiseM, quantizationM)), isRagged ? deviationM : 0);
    // Errors along one side are correlated, so its scatter averages out only in part.
    return { offsetM, bulgeM, sigmaM: Math.sqrt(sigmaM ** 2 + variance / 4) };
  });
  const offsets = sideFits.map(({ offsetM }) => offsetM);
  const shiftM = Math.max(...offsets.map(Math.abs), Math.abs(yawCorrection) * Math.max(...rectangle.halfSizes));
  return { rectangle: moveSides(turned, offsets), sideFits, shiftM };
}

/**
 * Refines the rough rectangle of `topFace`. Visible faces are fitted as planes, and hidden ones from the top's edges.
 * Returns { rectangle, sideFits }, with { sigmaM } for each located side and { reason } for the others.
 */
export function fitFootprint(camera, topFace, noiseM) {
  const plane = { ...topFace.plane, noiseM };
  const collectCoarseEvidence = (sideContext) => collectEdgeEvidence(camera, plane, sideContext, COARSE_PROBE_COUNT);
  const collectFineEvidence = (sideContext) =>
    collectFaceEvidence(camera, sideContext.side, plane.y, FINE_PROBE_COUNT) ??
    collectEdgeEvidence(camera, plane, sideContext, FINE_PROBE_COUNT);
  let fit = refineRectangle(topFace.rectangle, noiseM, collectCoarseEvidence);
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    fit = refineRectangle(fit.rectangle, noiseM, collectFineEvidence);
    if (fit.shiftM < SETTLED_SHIFT_M) break;
  }
  return {
    rectangle: moveSides(
      fit.rectangle,
      fit.sideFits.map(({ bulgeM }) => bulgeM),
    ),
    sideFits: fit.sideFits,
  };
}

export function countLocatedSides({ sideFits }) {
  return sideFits.filter((sideFit) => !sideFit.reason).length;
}
