import { ApiError } from "@cubemark/common/api/errors";
import { createStore } from "zustand/vanilla";

import { getBackoffMs } from "./backgroundTask.js";
import { clearFileKeys, listLinkedIds } from "./entries.js";
import { LocalError } from "./errors.js";

const MAX_UPLOAD_RETRY_COUNT = 5;
// After this many consecutive failures a record no longer holds back the records behind it.
const MAX_BLOCKING_FAILURE_COUNT = 3;
const MAX_RECORD_RETRY_DELAY_MS = 300_000;
const NO_FAILURES = { failureCount: 0, uploadFailureCount: 0, retryAtMs: 0 };

function listQueuedChanges(entries) {
  return entries
    .flatMap((entry) => entry.changes.map(({ changeId, order }) => ({ id: entry.id, changeId, order })))
    .sort((left, right) => left.order - right.order);
}

// These failures say nothing about the record: the whole queue waits.
function isQueueFailure(error) {
  return error instanceof ApiError ? error.status === 401 || error.status === 429 : error instanceof LocalError;
}

function isRefusal(error) {
  return error.code === "file_missing" || (error instanceof ApiError && !error.isRetryable && error.status !== 401);
}

/**
 * Sends the unsent changes of all workspaces, oldest first.
 *
 * @param {object} options
 * @param {(task: Function) => Promise} options.runExclusive Shared with the change feed, so that responses are
 *   applied in the order in which the server produced them. Uploads run outside it.
 */
export function createOutboundQueue({ api, records, clock, time, uploadFiles, sendChange, runExclusive }) {
  const state = createStore(() => ({ activeId: null }));
  const failuresById = new Map();
  let isServerHealthy = false;

  const getFailures = (id) => failuresById.get(id) ?? NO_FAILURES;

  // A failure counts against a record only if the server answered just before it, so an outage keeps the order.
  async function checkServer() {
    if (isServerHealthy && clock.isCalibrated()) return;
    await api.getAccount();
    isServerHealthy = true;
  }

  function isWaitingForLinkedRecord({ changes: [{ fields }] }) {
    return listLinkedIds(fields).some((linkedId) => {
      const linkedEntry = records.getEntry(linkedId);
      return linkedEntry !== null && !linkedEntry.base && !linkedEntry.error;
    });
  }

  function refuseRecord(id, error) {
    failuresById.delete(id);
    return records.updateEntry(id, (entry) => ({ ...entry, error }));
  }

  async function handleFailure(id, error, isUploadFailure) {
    if (isRefusal(error)) return refuseRecord(id, { code: error.code, status: error.status ?? null });
    isServerHealthy = false;
    if (isQueueFailure(error)) throw error;
    const failureCount = getFailures(id).failureCount + 1;
    const uploadFailureCount = getFailures(id).uploadFailureCount + (isUploadFailure && !error.isUnreachable ? 1 : 0);
    if (uploadFailureCount > MAX_UPLOAD_RETRY_COUNT) {
      return refuseRecord(id, { code: "upload_failed", status: error.status ?? null });
    }
    const retryAtMs = time.getMonotonicMs() + getBackoffMs(failureCount, MAX_RECORD_RETRY_DELAY_MS);
    failuresById.set(id, { failureCount, uploadFailureCount, retryAtMs });
  }

  async function attemptChange(id, { canUploadAgain }) {
    let isUploading = true;
    try {
      await uploadFiles(id, () => failuresById.delete(id));
      isUploading = false;
      await runExclusive(() => sendChange(id));
      failuresById.delete(id);
    } catch (error) {
      if (error.code !== "unknown_file_key" || !canUploadAgain) return handleFailure(id, error, isUploading);
      await records.updateEntry(id, clearFileKeys);
      await attemptChange(id, { canUploadAgain: false });
    }
  }

  /** Attempts each change that is due, and resolves to the time at which the next one will be. */
  async function sendDueChanges() {
    let nextRetryAtMs = Infinity;
    for (const { id, changeId } of listQueuedChanges(records.listUnsentEntries())) {
      const isSendable = () => {
        const entry = records.getEntry(id);
        return entry?.changes[0]?.changeId === changeId && !entry.error && !isWaitingForLinkedRecord(entry);
      };
      if (!isSendable()) continue;
      if (getFailures(id).retryAtMs <= time.getMonotonicMs()) {
        await checkServer();
        state.setState({ activeId: id });
        await attemptChange(id, { canUploadAgain: true });
      }
      if (!failuresById.has(id)) continue;
      nextRetryAtMs = Math.min(nextRetryAtMs, getFailures(id).retryAtMs);
      if (getFailures(id).failureCount < MAX_BLOCKING_FAILURE_COUNT) break;
    }
    return nextRetryAtMs;
  }

  return {
    state,

    /** Resolves to the delay in milliseconds until a failed record is due again, or to null when there is none. */
    async drain() {
      try {
        const nextRetryAtMs = await sendDueChanges();
        return nextRetryAtMs === Infinity ? null : Math.max(nextRetryAtMs - time.getMonotonicMs(), 0);
      } finally {
        state.setState({ activeId: null });
      }
    },

    skipRetryDelays() {
      failuresById.forEach((failures, id) => failuresById.set(id, { ...failures, retryAtMs: 0 }));
    },
  };
}
