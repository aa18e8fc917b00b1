import { createTransport } from "./transport.js";

/** @typedef {import("./schema").components["schemas"]} Schemas */

/**
 * @template {keyof import("./schema").operations} OperationId
 * @typedef {import("./schema").operations[OperationId]["parameters"]["query"]} Query
 */

/**
 * @template {keyof import("./schema").operations} OperationId
 * @template {keyof Schemas} SchemaName
 * @typedef {(params: Query<OperationId>, signal?: AbortSignal) => Promise<Schemas[SchemaName]>} QueryMethod
 */

const MEDIA_TIMEOUT_MS = 120_000;

function createAccountMethods(send) {
  const postPublic = (url, data) => send({ method: "POST", url, data, isPublic: true });
  return {
    /** @type {(data: Schemas["SignUpRequest"]) => Promise<Schemas["SessionResponse"]>} */
    signUp: (data) => postPublic("/auth/signup", data),
    /** @type {(data: Schemas["LoginRequest"]) => Promise<Schemas["SessionResponse"]>} */
    logIn: (data) => postPublic("/auth/login", data),
    /** @type {() => Promise<void>} */
    logOut: () => send({ method: "POST", url: "/auth/logout" }),
    /** @type {(data: Schemas["MagicLinkRequest"]) => Promise<void>} */
    requestMagicLink: (data) => postPublic("/auth/magic", data),
    /** @type {(data: Schemas["MagicLinkVerification"]) => Promise<Schemas["SessionResponse"]>} */
    verifyMagicLink: (data) => postPublic("/auth/magic/verify", data),
    /** @type {(data: Schemas["PasswordChange"]) => Promise<void>} */
    changePassword: (data) => send({ method: "POST", url: "/auth/password", data }),
    /** @type {() => Promise<Schemas["UserResponse"]>} */
    getAccount: () => send({ method: "GET", url: "/me" }),
    /** @type {(data: Schemas["UserUpdate"]) => Promise<Schemas["UserResponse"]>} */
    updateAccount: (data) => send({ method: "PATCH", url: "/me", data }),
    /** @type {() => Promise<void>} */
    deleteAccount: () => send({ method: "DELETE", url: "/me" }),
    /** @type {(token: string) => Promise<Schemas["InvitePreviewResponse"]>} */
    previewInvite: (token) => postPublic("/invites/preview", { token }),
    /** @type {() => Promise<Schemas["Page_ReceivedInviteResponse_"]>} */
    listReceivedInvites: () => send({ method: "GET", url: "/invites/received" }),
    /** @type {(id: string, data: Schemas["InviteAcceptance"]) => Promise<Schemas["WorkspaceResponse"]>} */
    acceptInvite: (id, data) => send({ method: "POST", url: `/invites/${id}/accept`, data }),
  };
}

function createWorkspaceMethods(send) {
  return {
    /** @type {() => Promise<Schemas["Page_WorkspaceResponse_"]>} */
    listWorkspaces: () => send({ method: "GET", url: "/workspaces" }),
    /** @type {(data: Schemas["WorkspaceCreate"]) => Promise<Schemas["WorkspaceResponse"]>} */
    createWorkspace: (data) => send({ method: "POST", url: "/workspaces", data }),
    /** @type {(id: string, data: Schemas["WorkspaceUpdate"]) => Promise<Schemas["WorkspaceResponse"]>} */
    updateWorkspace: (id, data) => send({ method: "PATCH", url: `/workspaces/${id}`, data }),
    /** @type {(id: string, confirmName: string) => Promise<void>} */
    deleteWorkspace: (id, confirmName) => send({ method: "DELETE", url: `/workspaces/${id}`, params: { confirmName } }),
    /** @type {(id: string, userId: string) => Promise<Schemas["WorkspaceResponse"]>} */
    transferOwnership: (id, userId) => send({ method: "POST", url: `/workspaces/${id}/transfer`, data: { userId } }),
    /** @type {(id: string) => Promise<Schemas["Page_MemberResponse_"]>} */
    listMembers: (id) => send({ method: "GET", url: `/workspaces/${id}/members` }),
    /** @type {(id: string, userId: string, data: Schemas["MemberUpdate"]) => Promise<Schemas["MemberResponse"]>} */
    updateMember: (id, userId, data) => send({ method: "PATCH", url: `/workspaces/${id}/members/${userId}`, data }),
    /** @type {(id: string, userId: string) => Promise<void>} */
    removeMember: (id, userId) => send({ method: "DELETE", url: `/workspaces/${id}/members/${userId}` }),
    /** @type {(workspaceId: string) => Promise<Schemas["Page_BranchResponse_"]>} */
    listBranches: (workspaceId) => send({ method: "GET", url: "/branches", params: { workspaceId } }),
    /** @type {(data: Schemas["BranchCreate"]) => Promise<Schemas["BranchResponse"]>} */
    createBranch: (data) => send({ method: "POST", url: "/branches", data }),
    /** @type {(id: string, data: Schemas["BranchUpdate"]) => Promise<Schemas["BranchResponse"]>} */
    updateBranch: (id, data) => send({ method: "PATCH", url: `/branches/${id}`, data }),
    /** @type {(workspaceId: string) => Promise<Schemas["Page_InviteResponse_"]>} */
    listInvites: (workspaceId) => send({ method: "GET", url: "/invites", params: { workspaceId } }),
    /** @type {(data: Schemas["InviteCreate"]) => Promise<Schemas["InviteResponse"]>} */
    createInvite: (data) => send({ method: "POST", url: "/invites", data }),
    /** @type {(id: string) => Promise<Schemas["InviteResponse"]>} */
    resendInvite: (id) => send({ method: "POST", url: `/invites/${id}/resend` }),
    /** @type {(id: string) => Promise<void>} */
    revokeInvite: (id) => send({ method: "DELETE", url: `/invites/${id}` }),
  };
}

function createRecordMethods(send) {
  const createQuery = (url) => (params, signal) => send({ method: "GET", url, params, signal });
  return {
    /** @type {QueryMethod<"measurements-list_measurements", "Page_MeasurementResponse_">} */
    listMeasurements: createQuery("/measurements"),
    /** @type {QueryMethod<"measurements-get_summary", "MeasurementTotalsResponse">} */
    summarizeMeasurements: createQuery("/measurements/summary"),
    /** @type {(id: string) => Promise<Schemas["MeasurementResponse"]>} */
    getMeasurement: (id) => send({ method: "GET", url: `/measurements/${id}` }),
    /** @type {(id: string) => Promise<Schemas["Page_MeasurementVersionResponse_"]>} */
    listMeasurementHistory: (id) => send({ method: "GET", url: `/measurements/${id}/history` }),
    /** @type {(data: Schemas["MeasurementCreate"]) => Promise<Schemas["MeasurementResponse"]>} */
    createMeasurement: (data) => send({ method: "POST", url: "/measurements", data }),
    /** @type {(id: string, data: Schemas["MeasurementUpdate"]) => Promise<Schemas["MeasurementResponse"]>} */
    updateMeasurement: (id, data) => send({ method: "PATCH", url: `/measurements/${id}`, data }),
    /** @type {(id: string, params: Query<"measurements-delete_measurement">) => Promise<void>} */
    deleteMeasurement: (id, params) => send({ method: "DELETE", url: `/measurements/${id}`, params }),
    /** @type {QueryMethod<"inspections-list_inspections", "Page_InspectionResponse_">} */
    listInspections: createQuery("/inspections"),
    /** @type {(id: string) => Promise<Schemas["InspectionResponse"]>} */
    getInspection: (id) => send({ method: "GET", url: `/inspections/${id}` }),
    /** @type {(data: Schemas["InspectionCreate"]) => Promise<Schemas["InspectionResponse"]>} */
    submitInspection: (data) => send({ method: "POST", url: "/inspections", data }),
    /** @type {QueryMethod<"changes-list_changes", "ChangesResponse">} */
    listChanges: createQuery("/changes"),
    /** @type {QueryMethod<"activity-list_events", "Page_ActivityEventResponse_">} */
    listActivity: createQuery("/activity"),
    /** @type {QueryMethod<"panel-get_branch_counts", "BranchCountsResponse">} */
    getBranchCounts: createQuery("/panel/branches"),
    /** @type {QueryMethod<"panel-get_tiles", "TilesResponse">} */
    getTiles: createQuery("/panel/tiles"),
    /** @type {QueryMethod<"panel-list_member_figures", "Page_MemberFigures_">} */
    listTeamFigures: createQuery("/panel/team"),
    /** @type {(data: Schemas["ExportCreate"]) => Promise<Schemas["ExportResponse"]>} */
    createExport: (data) => send({ method: "POST", url: "/exports", data }),
  };
}

function createMediaMethods(send) {
  return {
    /**
     * `file` is a Blob, or React Native's `{uri, name, type}` form part.
     * @returns {Promise<Schemas["MediaFileResponse"]>}
     */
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
