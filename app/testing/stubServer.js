import axios from "axios";

import { buildUser, buildWorkspace } from "./fixtures.js";
import { createErrorResponse, createStubRecords } from "./stubRecords.js";

const ID_SEGMENT = /[0-9a-f]{8}-[0-9a-f-]{27}/g;

function createPage(items) {
  return { items, nextCursor: null };
}

function createAccountRoutes(server) {
  const getLogin = () => ({ token: "test-token", user: server.user });
  const getOwnMember = ({ role, branchId, createdAt }) => {
    const { id: userId, displayName, email } = server.user;
    return { userId, displayName, email, role, branchId, joinedAt: createdAt };
  };
  return {
    "POST /auth/login": getLogin,
    "POST /auth/signup": getLogin,
    "POST /auth/logout": () => null,
    "GET /me": () => server.user,
    "PATCH /me": ({ body }) => (server.user = { ...server.user, ...body }),
    "GET /workspaces": () => createPage(server.workspaces),
    "GET /workspaces/:id/members": ({ id }) =>
      createPage(server.members ?? server.workspaces.filter((workspace) => workspace.id === id).map(getOwnMember)),
    "GET /branches": () => createPage(server.branches),
    "GET /invites": () => createPage([]),
    "GET /invites/received": () => createPage([]),
  };
}

function parseRequest({ method, url, params = {}, data, headers }) {
  return {
    route: `${method.toUpperCase()} ${url.replace(ID_SEGMENT, ":id")}`,
    url,
    id: url.match(ID_SEGMENT)?.[0],
    params,
    body: typeof data === "string" ? JSON.parse(data) : data,
    token: headers.Authorization?.replace("Bearer ", "") ?? null,
  };
}

function createResponse(config, { status, data, headers }) {
  const isBinary = config.responseType === "arraybuffer";
  const text = JSON.stringify(data ?? null);
  const binaryData = status < 400 ? data : new TextEncoder().encode(text);
  return {
    config,
    status,
    data: isBinary ? binaryData : text,
    headers: { "x-server-time": `${Date.now()}`, ...headers },
  };
}

/**
 * Answers the requests of every API client that is created afterwards, in memory.
 *
 * `routes` maps "METHOD /path" (ids are written `:id`) to `handler({id, params, body, token}, defaultHandler)`, which
 * returns the response body or throws `createErrorResponse(status, code)`. Any other exception is a network failure.
 * The result's `routes`, `isOffline`, `user`, `workspaces`, `branches` and `members` can be changed during a test.
 */
export function installStubServer(options = {}) {
  const { user, workspace, branches = [], members, measurements = [], inspections = [], routes = {} } = options;
  const { routes: recordRoutes, ...records } = createStubRecords(
    (workspaceId) => server.workspaces.find(({ id }) => id === workspaceId)?.timeZone ?? "UTC",
  );
  const server = {
    ...records,
    user: buildUser(user),
    workspaces: options.workspaces ?? [buildWorkspace(workspace)],
    branches,
    members,
    routes,
    isOffline: false,
    requests: [],
    listRequests: (route) => server.requests.filter((request) => request.route === route),
  };
  const defaultRoutes = { ...createAccountRoutes(server), ...recordRoutes };
  measurements.forEach(server.saveMeasurement);
  inspections.forEach(server.saveInspection);

  function handleByDefault(request) {
    if (!defaultRoutes[request.route]) throw createErrorResponse(404, "not_found");
    return defaultRoutes[request.route](request);
  }

  axios.defaults.adapter = async (config) => {
    if (server.isOffline) throw new Error("The stub server is offline");
    const request = parseRequest(config);
    server.requests.push(request);
    try {
      const handleRequest = server.routes[request.route] ?? server.routes["*"] ?? handleByDefault;
      return createResponse(config, {
        status: 200,
        data: await handleRequest(request, () => handleByDefault(request)),
      });
    } catch (error) {
      if (!error.isErrorResponse) throw error;
      return createResponse(config, error);
    }
  };
  return server;
}
