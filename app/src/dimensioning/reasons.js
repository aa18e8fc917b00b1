/** Why an estimate is not good. Each code stands for one instruction to the operator. */
export const REASONS = Object.freeze({
  /** No usable depth at the target: aim at a matte surface within range. */
  NO_DEPTH: "no-depth",
  /** Nothing stands above the floor at the target: aim at the object. */
  NO_OBJECT: "no-object",
  /** The floor or table under the object is not in view: show where the object stands. */
  NO_SUPPORT: "no-support",
  /** The object, or something that it touches, leaves the frame: step back. */
  CUT_OFF: "cut-off",
  /** The target is too far away, or too small in the image, for the tolerance: move closer. */
  TOO_FAR: "too-far",
  /** The target is nearer than the sensor's range: step back. */
  TOO_CLOSE: "too-close",
  /** Box mode sees an upright surface without a top, such as a wall: aim at the box from above. */
  TOP_HIDDEN: "top-hidden",
  /** Box mode cannot locate a side: move to a corner of the box. */
  SIDE_HIDDEN: "side-hidden",
  /** Box mode found a shape that is not a cuboid: use Irregular mode. */
  NOT_A_BOX: "not-a-box",
  /** Irregular or Pallet mode has not seen enough sides: keep walking around the object. */
  WALK_AROUND: "walk-around",
  /** More frames are needed, or the frames disagree: hold steady. */
  HOLD_STEADY: "hold-steady",
  /** The platform's tracking is degraded: move slowly, with more light. */
  TRACKING_LIMITED: "tracking-limited",
  /** The platform lost its position: move the phone slowly until tracking resumes. */
  TRACKING_LOST: "tracking-lost",
});
