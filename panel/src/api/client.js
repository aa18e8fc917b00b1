import { createApiClient } from "@cubemark/common/api/client";

import { expireSession, getSession } from "../session/sessionStore.js";

export const API_URL = import.meta.env.VITE_API_URL ?? location.origin;

export const api = createApiClient({
  baseUrl: API_URL,
  getToken: () => getSession().token,
  onUnauthorized: expireSession,
});
