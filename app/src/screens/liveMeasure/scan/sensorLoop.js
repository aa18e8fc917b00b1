const POLL_INTERVAL_MS = 25;
const START_RETRY_DELAY_MS = 400;

function waitFor(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/**
 * Runs the sensor's session and pulls its frames one at a time, so that a slow phone skips frames and never queues
 * them. `onStatus` receives "starting", "started", "installing", "unsupported" or "failed".
 */
export function createSensorLoop({ depthSensor, onFrame, onStatus }) {
  let currentRun = null;

  // The barcode scanner can hold the camera for a moment after it has closed.
  async function startSession(isCurrent) {
    try {
      return await depthSensor.startSession();
    } catch {
      await waitFor(START_RETRY_DELAY_MS);
      return isCurrent() ? depthSensor.startSession() : null;
    }
  }

  async function runSession(isCurrent) {
    const status = await startSession(isCurrent);
    if (isCurrent()) onStatus(status);
    while (status === "started" && isCurrent()) {
      const frame = await depthSensor.readFrame();
      if (frame && isCurrent()) onFrame(frame);
      await waitFor(POLL_INTERVAL_MS);
    }
  }

  /** Resolves once the camera is released. A session that cannot be stopped has already failed. */
  function stop() {
    currentRun = null;
    return depthSensor.stopSession().catch(() => {});
  }

  function start() {
    const run = Symbol("run");
    const isCurrent = () => currentRun === run;
    currentRun = run;
    onStatus("starting");
    runSession(isCurrent).catch(() => {
      if (!isCurrent()) return;
      stop();
      onStatus("failed");
    });
  }

  return { start, stop };
}
