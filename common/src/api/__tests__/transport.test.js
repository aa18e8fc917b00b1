import { once } from "node:events";
import { createServer } from "node:http";

import { expect, onTestFinished, test, vi } from "vitest";

import { createTransport } from "../transport.js";

const SERVER_HEADERS = { "Content-Type": "application/json", "X-Server-Time": "1800000000000" };
const REQUEST = { method: "GET", url: "/me" };

async function createTransportTo(handleRequest, options) {
  const server = createServer(handleRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => server.close());
  return createTransport({ baseUrl: `http://127.0.0.1:${server.address().port}`, getToken: () => "token", ...options });
}

function respondWith(status, body, headers = SERVER_HEADERS) {
  return (_request, response) => response.writeHead(status, headers).end(JSON.stringify(body));
}

function echoAuthorization(request, response) {
  respondWith(200, { authorization: request.headers.authorization })(request, response);
}

test("a request carries the session token", async () => {
  const sendRequest = await createTransportTo(echoAuthorization);
  expect(await sendRequest(REQUEST)).toEqual({ authorization: "Bearer token" });
});

test("a public request carries no token", async () => {
  const sendRequest = await createTransportTo(echoAuthorization);
  expect(await sendRequest({ ...REQUEST, isPublic: true })).toEqual({});
});

test("a captive portal's 200 counts as unreachable", async () => {
  const sendRequest = await createTransportTo(respondWith(200, "<html>", { "Content-Type": "text/html" }));
  await expect(sendRequest(REQUEST)).rejects.toMatchObject({ isUnreachable: true });
});

test("a dropped connection counts as unreachable", async () => {
  const sendRequest = await createTransportTo((request) => request.socket.destroy());
  await expect(sendRequest(REQUEST)).rejects.toMatchObject({ isUnreachable: true });
});

test("a refusal rejects with the server's code and fields", async () => {
  const body = { code: "invalid_input", message: "Invalid input", fields: { name: "Too long" } };
  const sendRequest = await createTransportTo(respondWith(422, body));
  await expect(sendRequest(REQUEST)).rejects.toMatchObject({ status: 422, ...body });
});

test("a refused binary request rejects with the server's code", async () => {
  const sendRequest = await createTransportTo(respondWith(404, { code: "not_found" }));
  await expect(sendRequest({ ...REQUEST, responseType: "arraybuffer" })).rejects.toMatchObject({ code: "not_found" });
});

test("a response reports the server time", async () => {
  const onReachable = vi.fn();
  const sendRequest = await createTransportTo(respondWith(200, {}), { onReachable });
  await sendRequest(REQUEST);
  expect(onReachable).toHaveBeenCalledWith(expect.objectContaining({ serverTimeMs: 1_800_000_000_000 }));
});

test("a cacheable response does not report the server time", async () => {
  const onReachable = vi.fn();
  const headers = { ...SERVER_HEADERS, "Cache-Control": "private, max-age=86400, immutable" };
  const sendRequest = await createTransportTo(respondWith(200, {}, headers), { onReachable });
  await sendRequest(REQUEST);
  expect(onReachable).not.toHaveBeenCalled();
});

test("a 401 reports the refused token", async () => {
  const onUnauthorized = vi.fn();
  const sendRequest = await createTransportTo(respondWith(401, { code: "unauthorized" }), { onUnauthorized });
  await Promise.allSettled([sendRequest(REQUEST)]);
  expect(onUnauthorized).toHaveBeenCalledWith("token");
});
