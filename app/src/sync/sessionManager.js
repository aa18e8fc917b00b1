import { createStore } from "zustand/vanilla";

import { createClock } from "./clock.js";
import { LocalError } from "./errors.js";
import { createLock } from "./lock.js";
import { checkFormatVersion, reserveSpace } from "./partition.js";
import { openUserSession } from "./userSession.js";

const LOGIN_KEY = "cubemark/login";
const CLOCK_KEY = "cubemark/clock";

/**
 * The root of the data layer: restores, starts and ends the signed-in user's session.
 *
 * @param {object} options
 * @param {object} options.deviceAdapters `keyValueStore`, `tokenStore`, `files`, `network` and `createId`.
 * @param {Function} options.createApiClient common's function, with the base URL applied.
 * @param {Function} options.openLiveConnection common's function, with the base URL applied.
 * @param {typeof import("./clock.js").SYSTEM_TIME} options.time
 */
export function createSessionManager({ deviceAdapters, createApiClient, openLiveConnection, time }) {
  const { keyValueStore, tokenStore, createId } = deviceAdapters;
  const state = createStore(() => ({ status: "loading", userSession: null, expiredEmail: null, error: null }));
  const connection = createStore(() => ({ isOffline: false }));
  const runExclusive = createLock();
  const clock = createClock({
    time,
    runId: createId().slice(0, 8),
    // A lost write leaves the previous offset, which the next response corrects.
    onCalibrate: (calibration) => keyValueStore.setItem(CLOCK_KEY, JSON.stringify(calibration)).catch(() => {}),
  });
  let currentToken = null;
  let lastUserSession = null;

  function setOffline(isOffline) {
    if (connection.getState().isOffline !== isOffline) connection.setState({ isOffline });
  }

  function createApi(getToken) {
    return createApiClient({
      getToken,
      onUnauthorized: expireSession,
      onUnreachable: () => setOffline(true),
      onReachable(times) {
        clock.recordResponse(times);
        setOffline(false);
      },
    });
  }

  async function readJson(key) {
    return JSON.parse(await keyValueStore.getItem(key));
  }

  function loadUserSession(userId, token) {
    const server = { createApi, openLiveConnection };
    return openUserSession({ userId, token, deviceAdapters, server, clock, time, connection });
  }

  function startSession(userSession, token) {
    currentToken = token;
    lastUserSession = userSession;
    userSession.engine.start();
    state.setState({ status: "signedIn", userSession, expiredEmail: null, error: null });
  }

  /** Shows the signed-out screens before the session's stores close, and returns that session. */
  function detachSession(nextState) {
    const { userSession } = state.getState();
    currentToken = null;
    state.setState({ status: "signedOut", userSession: null, expiredEmail: null, error: null, ...nextState });
    return userSession;
  }

  // A signed-out user keeps only unsent work and drafts, because all of a phone's users share one storage limit.
  // This opens a session of its own, into which no late response can write. After a failure the cache just stays.
  async function clearCaches(userId) {
    async function openAndClear() {
      const { engine, media } = await loadUserSession(userId, null);
      await Promise.all([engine.clearCaches(), media.clearDownloads()]);
    }
    await Promise.allSettled([openAndClear()]);
  }

  async function endSession(nextState) {
    const userSession = detachSession(nextState);
    if (!userSession) return;
    await userSession.close();
    await clearCaches(userSession.userId);
  }

  async function restoreSession() {
    await checkFormatVersion(keyValueStore);
    await reserveSpace(keyValueStore);
    clock.restoreCalibration(await readJson(CLOCK_KEY).catch(() => null));
    const login = await readJson(LOGIN_KEY);
    // SecureStore throws when a backup was restored without its encryption key. Signing in again replaces the token.
    const token = login && (await tokenStore.readToken().catch(() => null));
    if (!token) {
      detachSession({ expiredEmail: login?.email ?? null });
      return login && clearCaches(login.userId);
    }
    const userSession = await loadUserSession(login.userId, token);
    if (!userSession.account.getUser()) {
      throw new LocalError("storage_unreadable", `The account of user ${login.userId} is not stored`);
    }
    startSession(userSession, token);
  }

  // Either deletion alone signs the user out at the next launch.
  async function forgetLogin() {
    await Promise.allSettled([keyValueStore.removeItem(LOGIN_KEY), tokenStore.deleteToken()]);
  }

  function expireSession(token) {
    return runExclusive(async () => {
      if (token !== currentToken) return;
      const expiredEmail = state.getState().userSession.account.getUser().email;
      await endSession({ expiredEmail });
      await Promise.allSettled([tokenStore.deleteToken()]);
    });
  }

  // The login key names the token's owner. It is removed first and written last, so that no crash can pair one
  // user's queue with another user's token.
  async function signIn({ token, user }) {
    if (state.getState().userSession) await endSession({ status: "loading" });
    await checkFormatVersion(keyValueStore);
    await keyValueStore.removeItem(LOGIN_KEY);
    await tokenStore.writeToken(token);
    const userSession = await loadUserSession(user.id, token);
    await userSession.account.saveUser(user);
    await keyValueStore.setItem(LOGIN_KEY, JSON.stringify({ userId: user.id, email: user.email }));
    // After a failure the engine repeats this request.
    await Promise.allSettled([userSession.account.refreshWorkspaces()]);
    startSession(userSession, token);
  }

  async function signOut() {
    const token = currentToken;
    const api = createApi(() => token);
    // Signing out works offline too; the server's session then expires on its own.
    if (token) api.logOut().catch(() => {});
    await forgetLogin();
    await endSession();
  }

  async function eraseAccountData() {
    await forgetLogin();
    detachSession();
    await lastUserSession?.erase();
  }

  function runOrSignOut(task) {
    return runExclusive(() =>
      task().catch((error) => {
        if (state.getState().status === "loading") detachSession();
        throw error;
      }),
    );
  }

  return {
    state,
    connection,
    clock,
    api: createApi(() => currentToken),
    signIn: (login) => runOrSignOut(() => signIn(login)),
    signOut: () => runExclusive(signOut),

    /** Deleting an account revokes its token, so a 401 may have ended the session before this call. */
    eraseAccountData: () => runExclusive(eraseAccountData),

    load() {
      return runExclusive(async () => {
        await detachSession({ status: "loading" })?.close();
        await restoreSession().catch((error) => detachSession({ status: "storageError", error }));
      });
    },

    close: () => runExclusive(() => detachSession({ status: "loading" })?.close()),
  };
}
