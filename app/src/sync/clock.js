// Differences below this are measurement noise, not a changed device clock.
const TOLERANCE_MS = 1000;

export const SYSTEM_TIME = { getWallMs: () => Date.now(), getMonotonicMs: () => performance.now() };

function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/**
 * Estimates server time from the device's wall clock and a measured offset.
 *
 * @param {object} options
 * @param {typeof SYSTEM_TIME} options.time
 * @param {string} options.runId Identifies the origin of `time.getMonotonicMs`, which changes with each launch.
 * @param {(calibration: {offsetMs: number, serverTimeMs: number}) => void} options.onCalibrate
 */
export function createClock({ time, runId, onCalibrate }) {
  let offsetMs = 0;
  let contact = { serverTimeMs: 0, monotonicMs: time.getMonotonicMs(), wallMs: null };

  const getServerTimeMs = () => time.getWallMs() + offsetMs;
  const getMsSinceContact = () => time.getMonotonicMs() - contact.monotonicMs;

  /** False after a launch, a sleep or a change of the wall clock, until the next response. */
  function isCalibrated() {
    return contact.wallMs !== null && Math.abs(time.getWallMs() - contact.wallMs - getMsSinceContact()) < TOLERANCE_MS;
  }

  return {
    getServerTimeMs,
    isCalibrated,
    getOffsetMs: () => offsetMs,

    /** Takes what `onCalibrate` received before the last launch, unless a response has arrived since. */
    restoreCalibration(calibration) {
      if (!calibration || contact.wallMs !== null) return;
      offsetMs = calibration.offsetMs;
      contact = { ...contact, serverTimeMs: calibration.serverTimeMs };
    },

    /** A response bounds the offset to an interval as wide as its round trip, so a slow upload cannot distort it. */
    recordResponse({ serverTimeMs, sentAtMs, receivedAtMs }) {
      const wasCalibrated = isCalibrated();
      const wallMs = time.getWallMs();
      const minOffsetMs = serverTimeMs - wallMs;
      const previousOffsetMs = offsetMs;
      offsetMs = clamp(offsetMs, minOffsetMs, minOffsetMs + Math.max(receivedAtMs - sentAtMs, 0));
      contact = { serverTimeMs, monotonicMs: time.getMonotonicMs(), wallMs };
      if (!wasCalibrated || offsetMs !== previousOffsetMs) onCalibrate({ offsetMs, serverTimeMs });
    },

    /** Returns a storable reading of the current time, for `resolveTimestamp`. */
    createTimestamp() {
      return {
        estimatedMs: getServerTimeMs(),
        offsetMs,
        earliestMs: Math.floor(contact.serverTimeMs + getMsSinceContact()),
        monotonicMs: Math.round(time.getMonotonicMs()),
        runId,
      };
    },

    /**
     * Returns the server time at which `timestamp` was created. The wall clock may have been changed before or after
     * that, so either the offset of that time or the current one applies. The monotonic clock pauses during sleep
     * and therefore gives only bounds, which select between the two.
     */
    resolveTimestamp(timestamp) {
      const minAgeMs = timestamp.runId === runId ? time.getMonotonicMs() - timestamp.monotonicMs : 0;
      const latestMs = Math.ceil(getServerTimeMs() - minAgeMs);
      const isPlausible = (ms) => ms >= timestamp.earliestMs - TOLERANCE_MS && ms <= latestMs + TOLERANCE_MS;
      const candidates = [timestamp.estimatedMs, timestamp.estimatedMs - timestamp.offsetMs + offsetMs];
      return candidates.find(isPlausible) ?? clamp(timestamp.estimatedMs, timestamp.earliestMs, latestMs);
    },
  };
}
