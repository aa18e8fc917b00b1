import { once } from "node:events";
import { createServer, request as sendRequest } from "node:http";

/**
 * Starts a loopback proxy between one phone and the API at `apiUrl`.
 *
 * Set `selectFault(request)` to return, for each HTTP request, "dropRequest", "dropResponse" (the API has processed
 * the request), "captivePortal" or nothing. It may return a promise, which delays the request.
 */
export async function startFaultProxy(apiUrl) {
  const { hostname, port } = new URL(apiUrl);
  const proxy = { selectFault: () => null };

  async function forwardRequest(request, response) {
    const fault = await proxy.selectFault(request);
    if (fault === "dropRequest") return response.destroy();
    if (fault === "captivePortal") return response.setHeader("Content-Type", "text/html").end("<h1>Guest Wi-Fi</h1>");
    const { method, url: path, headers } = request;
    const upstreamRequest = sendRequest({ hostname, port, method, path, headers, agent: false }, (upstreamResponse) => {
      if (fault === "dropResponse") return upstreamResponse.resume().on("end", () => response.destroy());
      upstreamResponse.pipe(response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers));
    });
    request.pipe(upstreamRequest.on("error", () => response.destroy()));
  }

  const server = createServer(forwardRequest).listen(0, "127.0.0.1");
  await once(server, "listening");
  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    goOffline: () => (proxy.selectFault = () => "dropRequest"),
    goOnline: () => (proxy.selectFault = () => null),
    close: () => server.close().closeAllConnections(),
  });
}
