import { createStore } from "zustand/vanilla";

import { createBackgroundTask } from "./backgroundTask.js";
import { createNameRefresher } from "./cachedNames.js";
import { createCacheTrimmer } from "./cacheLimits.js";
import { createChangeFeed } from "./changeFeed.js";
import { createLock } from "./lock.js";
import { createOutboundQueue } from "./outboundQueue.js";
import { createOverwriteTracker } from "./overwrittenEdits.js";
import { createSender } from "./sender.js";
import { refreshTodayRemainder } from "./todayTotals.js";
import { createUploader } from "./uploads.js";

// Signals within this interval share one pull, so that a busy workspace does not slow the outbound queue.
const PULL_DELAY_MS = 250;
const OFFLINE_PROBE_DELAY_MS = 1000;

/**
 * Decides when one user's queue is sent and the open workspace's changes are pulled.
 *
 * @param {object} context The stores and adapters of `openUserSession`.
 */
export function createSyncEngine(context) {
  const { partition, account, feeds, drafts, connection, network, openLiveConnection } = context;
  const runExclusive = createLock();
  const overwriteTracker = createOverwriteTracker(context);
  const feed = createChangeFeed({ ...context, overwriteTracker, runExclusive });
  const trimCache = createCacheTrimmer(context);
  const refreshNames = createNameRefresher(context);
  const queue = createOutboundQueue({
    ...context,
    runExclusive,
    uploadFiles: createUploader(context),
    sendChange: createSender({ ...context, overwriteTracker }),
  });
  const pushTask = createBackgroundTask(pushChanges);
  const pullTask = createBackgroundTask(pullChanges);
  const state = createStore(() => ({ hasPullFailed: false }));
  let subscriptions = [];
  let live = null;
  let isAccountStale = true;

  function getSyncedWorkspace() {
    const workspace = account.getOpenWorkspace();
    return workspace?.isRemoved ? null : workspace;
  }

  async function pushChanges() {
    try {
      await runExclusive(() => trimCache(account.getOpenWorkspace()?.id));
      const retryDelayMs = await queue.drain();
      if (retryDelayMs !== null) pushTask.runAfter(retryDelayMs);
    } catch (error) {
      if (error.code === "device_storage_full") await partition.releaseReservedSpace();
      throw error;
    }
  }

  async function refreshAccount() {
    await account.refreshWorkspaces();
    for (const { id } of account.listWorkspaces().filter((workspace) => workspace.isRemoved)) {
      await runExclusive(() => feed.clearCache(id));
    }
    const workspace = getSyncedWorkspace();
    if (!workspace) return;
    await account.refreshDirectory(workspace.id);
    await refreshNames(workspace.id);
  }

  async function refreshStaleAccount() {
    if (!isAccountStale) return;
    isAccountStale = false;
    await refreshAccount();
  }

  async function pullWorkspace(workspace) {
    let page;
    do {
      page = await feed.pullPage(workspace.id);
      isAccountStale ||= page.isDirectoryStale;
      await runExclusive(() => trimCache(workspace.id));
    } while (page.hasMore);
    await runExclusive(() => refreshTodayRemainder(context, workspace));
  }

  async function pullChanges() {
    try {
      await refreshStaleAccount();
      const workspace = getSyncedWorkspace();
      if (workspace) await pullWorkspace(workspace);
      await refreshStaleAccount();
      state.setState({ hasPullFailed: false });
    } catch (error) {
      state.setState({ hasPullFailed: true });
      // A refused pull can mean that the user was removed from the workspace.
      isAccountStale = true;
      throw error;
    }
  }

  function pullWithAccount() {
    isAccountStale = true;
    return pullTask.runNow();
  }

  function followOpenWorkspace() {
    const workspaceId = subscriptions.length > 0 ? getSyncedWorkspace()?.id : undefined;
    if (workspaceId === live?.workspaceId) return;
    live?.close();
    live = null;
    if (!workspaceId) return;
    const close = openLiveConnection({
      workspaceId,
      onSequence(sequence) {
        const isCurrent = sequence === feeds.getValue(workspaceId)?.sequence && !connection.getState().isOffline;
        if (!isCurrent) pullTask.runAfter(PULL_DELAY_MS);
      },
      onDisconnect: () => pullTask.runAfter(PULL_DELAY_MS),
      onAccessChange: pullWithAccount,
    });
    live = { workspaceId, close };
    pullWithAccount();
  }

  function handleConnectionChange({ isOffline }) {
    if (isOffline) {
      isAccountStale = true;
      pullTask.runAfter(OFFLINE_PROBE_DELAY_MS);
    } else {
      pushTask.runNow();
      // Not at once: a pull that itself changed the connection state and then failed must keep its backoff.
      pullTask.runAfter(PULL_DELAY_MS);
    }
  }

  // Also called when the app leaves the foreground, where the system may kill it before the drafts' timer fires.
  function handleDeviceEvent() {
    drafts.flushDraftsInBackground();
    pushTask.runNow();
    pullWithAccount();
  }

  return {
    state,
    queueState: queue.state,
    refreshAccount,
    requestPush: pushTask.runNow,

    /** Sends and pulls without waiting for any backoff. Resolves when that attempt has ended, whatever its outcome. */
    async syncNow() {
      queue.skipRetryDelays();
      await pushTask.runNow();
      await pullWithAccount();
    },

    start() {
      subscriptions = [
        account.state.subscribe(followOpenWorkspace),
        connection.subscribe(handleConnectionChange),
        network.subscribe(handleDeviceEvent),
      ];
      followOpenWorkspace();
      pushTask.runNow();
      pullTask.runNow();
    },

    stop() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      subscriptions = [];
      followOpenWorkspace();
      pushTask.stop();
      pullTask.stop();
    },

    async clearCaches() {
      for (const { id } of account.listWorkspaces()) await feed.clearCache(id);
    },
  };
}
