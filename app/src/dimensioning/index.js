/**
 * The measuring engine. It is deterministic and depends on nothing else in the app; docs/measuring.md explains how it
 * works. World points are [x, y, z] in metres with +y up, and a Ray is { origin, direction } in world coordinates.
 *
 * DepthFrame  { width, height, depthMm: Uint16Array, confidence: Uint8Array | null, intrinsics: { fx, fy, cx, cy },
 *               cameraToWorld: 16 numbers in column-major order, timestampMs,
 *               trackingState?: "normal" | "limited" | "lost", trackingEpoch?: changes when coordinates reset }
 * Box         { baseCenter, yawRadians, lengthCm, widthCm, heightCm } with length >= width. The length runs along
 *             (cos yaw, 0, -sin yaw), which is a right-handed rotation of +x about +y.
 * Estimate    { quality: "poor" | "fair" | "good", reason: one of REASONS, or null when good, box: Box | null,
 *               uncertaintyCm: number | null, sideCoverage: four numbers from 0 to 1 }
 *             A poor estimate may carry a box. sideCoverage[i] is the side from corner i to corner i + 1.
 * CornerPoint { position, uncertaintyCm, isSnapped }
 *
 * createDimensioner({ mode: "box" | "irregular" | "pallet" }) returns:
 *   addFrame(frame) -> Estimate    Never throws on a malformed frame, and does not retain the frame's buffers.
 *   getEstimate() -> Estimate
 *   setTarget(worldPoint)          Selects the object there. Without it the engine follows the image centre until it
 *                                  has locked on an object. Another object discards what was accumulated.
 *   getPointCloud(maxPointCount)   Float32Array of xyz in metres: x along the length, y up, origin at the base centre.
 *   reset()
 *
 * getBoxCorners(box) -> eight world points: base 0-3, then top 4-7. Edge 0-1 is a length and edge 1-2 a width.
 * pickSurfacePoint(frame, ray) -> world point | null
 *
 * Corner tapping:
 *   snapCornerPoint(frame, ray, "base" | "height") -> CornerPoint | null
 *     Snaps to a nearby fitted corner or top face (isSnapped). Otherwise a base point lies on the floor plane and a
 *     height point on the surface. It costs one to four times as much as addFrame.
 *   fitBoxToCorners([three base CornerPoints in any order], heightCornerPoint) -> Estimate
 *   extractPointCloud(frames, box, maxPointCount) -> Float32Array, like getPointCloud
 */
export { fitBoxToCorners } from "./corners/cornerFit.js";
export { snapCornerPoint } from "./corners/cornerSnapping.js";
export { createDimensioner } from "./dimensioner.js";
export { getBoxCorners } from "./geometry/box.js";
export { pickSurfacePoint } from "./picking.js";
export { extractPointCloud } from "./pointCloud.js";
export { REASONS } from "./reasons.js";
