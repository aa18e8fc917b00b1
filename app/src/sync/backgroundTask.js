import { ApiError } from "@cubemark/common/api/errors";

import { LocalError } from "./errors.js";

const INITIAL_RETRY_DELAY_MS = 1000;
const MAX_TASK_RETRY_DELAY_MS = 15_000;

export function getBackoffMs(failureCount, maxDelayMs) {
  return Math.min(INITIAL_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}

/** Runs `task` on request, never concurrently with itself, and again with backoff while it rejects. */
export function createBackgroundTask(task) {
  let currentRun = null;
  let isRerunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  const timersByDelay = new Map();

  function cancelTimers() {
    timersByDelay.forEach((timer) => clearTimeout(timer));
    timersByDelay.clear();
  }

  async function runOnce() {
    cancelTimers();
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      // API and storage failures reach the user through the sync status. Anything else is a defect.
      if (!(error instanceof ApiError || error instanceof LocalError)) console.error(error);
      failureCount += 1;
      cancelTimers();
      runAfter(Math.max(getBackoffMs(failureCount, MAX_TASK_RETRY_DELAY_MS), (error.retryAfterSeconds ?? 0) * 1000));
    }
  }

  async function runWhileRequested() {
    while (isRerunRequested && !isStopped) {
      isRerunRequested = false;
      await runOnce();
    }
    currentRun = null;
  }

  /** Resolves, and never rejects, once a run that started after this call has ended. */
  function runNow() {
    isRerunRequested = true;
    currentRun ??= Promise.resolve().then(runWhileRequested);
    return currentRun;
  }

  /** Runs after at most `delayMs`. Repeated calls do not postpone the run. */
  function runAfter(delayMs) {
    if (!isStopped && !timersByDelay.has(delayMs)) timersByDelay.set(delayMs, setTimeout(runNow, delayMs));
  }

  function stop() {
    isStopped = true;
    cancelTimers();
  }

  return { runNow, runAfter, stop };
}
