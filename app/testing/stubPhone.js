// Sets up the data layer's tests: a simulated phone and the stub server, on fake timers.
import { createTestId } from "./fixtures.js";
import { createMemoryAdapters } from "./memoryAdapters.js";
import { createSimulatedPhone } from "./simulatedPhone.js";
import { createErrorResponse } from "./stubRecords.js";
import { installStubServer } from "./stubServer.js";

export const NOW_MS = Date.parse("2027-01-11T12:00:00Z");
export const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: NOW_MS }));
afterEach(() => jest.clearAllTimers());

/** Resolves to `{phone, server, live}`, signed in and synced. `live.options` are the open WebSocket's callbacks. */
export async function startStubPhone(serverOptions) {
  const server = installStubServer(serverOptions);
  const live = { options: null };
  function openLiveConnection(options) {
    live.options = options;
    return () => (live.options = null);
  }
  const deviceAdapters = createMemoryAdapters(createTestId);
  const phone = createSimulatedPhone({ apiUrl: "http://api.test", deviceAdapters, openLiveConnection });
  await phone.launch();
  await phone.signIn({ token: "test-token", user: server.user }, server.workspaces[0].id);
  await advanceTime(0);
  server.requests.length = 0;
  return { phone, server, live };
}

export function advanceTime(durationMs) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Returns a route handler that answers with an error where `isFailing(request)` holds. */
export function failWith(status, code, isFailing = () => true) {
  return (request, handleByDefault) => {
    if (isFailing(request)) throw createErrorResponse(status, code);
    return handleByDefault();
  };
}

/** A route handler: the server processes the request, and the response never arrives. */
export function loseResponse(request, handleByDefault) {
  handleByDefault();
  throw new Error("The response was lost");
}

/** Makes requests to `route` wait, and returns the function that lets them proceed. */
export function holdRequests(server, route) {
  let release;
  const gate = new Promise((resolve) => (release = resolve));
  const handleRequest = server.routes[route] ?? ((request, handleByDefault) => handleByDefault());
  server.routes[route] = (...parameters) => gate.then(() => handleRequest(...parameters));
  return release;
}

export function listStoredReferences(server) {
  return [...server.measurements.values()].map((measurement) => measurement.reference);
}
