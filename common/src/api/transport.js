import { create as createAxios, isCancel } from "axios";

import { ApiError } from "./errors.js";

const REQUEST_TIMEOUT_MS = 15_000;
const SERVER_TIME_HEADER = "x-server-time";

// A binary request receives its error body as bytes.
function readErrorBody({ data, config }) {
  return config.responseType === "arraybuffer" ? JSON.parse(new TextDecoder().decode(data)) : data;
}

function createResponseError(response) {
  const { code, message, fields } = readErrorBody(response);
  const retryAfterSeconds = Number(response.headers["retry-after"]) || null;
  return new ApiError({ status: response.status, code, message, fields, retryAfterSeconds });
}

/**
 * Returns `sendRequest(axiosConfig)`, which resolves to the response body or rejects with an `ApiError`.
 * A response without the server time header came from a captive portal or proxy, and counts as no answer.
 *
 * @param {object} options
 * @param {string} options.baseUrl
 * @param {() => string | null} options.getToken
 * @param {(token: string) => void} [options.onUnauthorized] Receives the session token that the server refused.
 * @param {(times: {serverTimeMs: number, sentAtMs: number, receivedAtMs: number}) => void} [options.onReachable]
 * @param {() => void} [options.onUnreachable]
 */
export function createTransport({ baseUrl, getToken, onUnauthorized, onReachable, onUnreachable }) {
  const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  function throwUnreachable(message, cause) {
    onUnreachable?.();
    throw new ApiError({ code: "unreachable", message, cause });
  }

  return async function sendRequest({ isPublic = false, ...config }) {
    const token = isPublic ? null : getToken();
    const headers = { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const sentAtMs = Date.now();
    const response = await http.request({ ...config, headers }).catch((error) => {
      if (isCancel(error)) throw error;
      throwUnreachable(`${config.method} ${config.url} failed: ${error.message}`, error);
    });

    const serverTimeMs = Number(response.headers[SERVER_TIME_HEADER]);
    if (!serverTimeMs) throwUnreachable(`${config.method} ${config.url} was answered without ${SERVER_TIME_HEADER}`);
    // A response from the HTTP cache repeats the server time of its first download.
    const isCacheable = /max-age/.test(response.headers["cache-control"]);
    if (!isCacheable) onReachable?.({ serverTimeMs, sentAtMs, receivedAtMs: Date.now() });

    if (response.status === 401 && token) onUnauthorized?.(token);
    if (response.status >= 400) throw createResponseError(response);
    return response.data;
  };
}
