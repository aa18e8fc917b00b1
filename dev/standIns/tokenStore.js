const TOKEN_KEY = "preview.sessionToken";

/** Keeps the session token in the browser's local storage. */
export const tokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
