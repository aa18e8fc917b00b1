import { createTransport } from "./transport.js";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const MEDIA_TIMEOUT_MS = 120_000;

function createAccountMethods(send) {
  const postPublic = (url, data) => send({ method: "POST", url, data, isPublic: true });
  return {
    signUp: (data) => postPublic("/auth/signup", data),
    logIn: (data) => postPublic("/auth/login", data),
    logOut: () => send({ method: "POST", url: "/auth/logout" }),
    requestMagicLink: (data) => postPublic("/auth/magic", data),
    verifyMagicLink: (data) => postPublic("/auth/magic/verify", data),
    changePassword: (data) => send({ method: "POST", url: "/auth/password", data }),
    getAccount: () => send({ method: "GET", url: "/me" }),
    updateAccount: (data) => send({ method: "PATCH", url: "/me", data }),
    deleteAccount: () => send({ method: "DELETE", url: "/me" }),
    previewInvite: (token) => postPublic("/invites/preview", { token }),
    listReceivedInvites: () => send({ method: "GET", url: "/invites/received" }),
    acceptInvite: (id, data) => send({ method: "POST", url: `/invites/${id}/accept`, data }),
  };
}

function createWorkspaceMethods(send) {
  return {
    listWorkspaces: () => send({ method: "GET", url: "/workspaces" }),
    createWorkspace: (data) => send({ method: "POST", url: "/workspaces", data }),
    updateWorkspace: (id, data) => send({ method: "PATCH", url: `/workspaces/${id}`, data }),
    deleteWorkspace: (id, confirmName) => send({ method: "DELETE", url: `/workspaces/${id}`, params: { confirmName } }),
    transferOwnership: (id, userId) => send({ method: "POST", url: `/workspaces/${id}/transfer`, data: { userId } }),
    listMembers: (id) => send({ method: "GET", url: `/workspaces/${id}/members` }),
    updateMember: (id, userId, data) => send({ method: "PATCH", url: `/workspaces/${id}/members/${userId}`, data }),
    removeMember: (id, userId) => send({ method: "DELETE", url: `/workspaces/${id}/members/${userId}` }),
    listBranches: (workspaceId) => send({ method: "GET", url: "/branches", params: { workspaceId } }),
    createBranch: (data) => send({ method: "POST", url: "/branches", data }),
    updateBranch: (id, data) => send({ method: "PATCH", url: `/branches/${id}`, data }),
    listInvites: (workspaceId) => send({ method: "GET", url: "/invites", params: { workspaceId } }),
    createInvite: (data) => send({ method: "POST", url: "/invites", data }),
    resendInvite: (id) => send({ method: "POST", url: `/invites/${id}/resend` }),
    revokeInvite: (id) => send({ method: "DELETE", url: `/invites/${id}` }),
  };
}

function createRecordMethods(send) {
  const createQuery = (url) => (params, signal) => send({ method: "GET", url, params, signal });
  return {
    listMeasurements: createQuery("/measurements"),
    summarizeMeasurements: createQuery("/measurements/summary"),
    getMeasurement: (id) => send({ method: "GET", url: `/measurements/${id}` }),
    listMeasurementHistory: (id, params) => send({ method: "GET", url: `/measurements/${id}/history`, params }),
    createMeasurement: (data) => send({ method: "POST", url: "/measurements", data }),
    updateMeasurement: (id, data) => send({ method: "PATCH", url: `/measurements/${id}`, data }),
    deleteMeasurement: (id, params) => send({ method: "DELETE", url: `/measurements/${id}`, params }),
    listInspections: createQuery("/inspections"),
    getInspection: (id) => send({ method: "GET", url: `/inspections/${id}` }),
    submitInspection: (data) => send({ method: "POST", url: "/inspections", data }),
    listChanges: createQuery("/changes"),
    listActivity: createQuery("/activity"),
    getBranchCounts: createQuery("/panel/branches"),
    getTiles: createQuery("/panel/tiles"),
    listTeamFigures: createQuery("/panel/team"),
    createExport: (data) => send({ method: "POST", url: "/exports", data }),
  };
}

function createMediaMethods(send) {
  return {
    /** `file` is a Blob, or React Native's `{uri, name, type}` form part. */
    uploadMedia(workspaceId, file) {
      const data = new FormData();
      data.append("workspaceId", workspaceId);
      data.append("file", file);
      const headers = { "Content-Type": "multipart/form-data" };
      return send({ method: "POST", url: "/media", data, headers, timeout: MEDIA_TIMEOUT_MS });
    },

    /** Resolves to the file's bytes. `size` is "original", "report" or "thumbnail". */
    async downloadMedia(fileKey, size = "original") {
      const url = `/media/${fileKey}`;
      const config = { method: "GET", url, params: { size }, responseType: "arraybuffer", timeout: MEDIA_TIMEOUT_MS };
      return new Uint8Array(await send(config));
    },
  };
}

/** Returns one method per API operation. `options` are those of `createTransport`. */
export function createApiClient(options) {
  const send = createTransport(options);
  return {
    ...createAccountMethods(send),
    ...createWorkspaceMethods(send),
    ...createRecordMethods(send),
    ...createMediaMethods(send),
  };
}
