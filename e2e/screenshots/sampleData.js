import { readFileSync } from "node:fs";

const TEST_LOGINS = JSON.parse(readFileSync(new URL("../../dev/testLogins.json", import.meta.url), "utf8"));

export const LONG_NAME = "Internationale Spedition und Lagerhaltung Nordrhein-Westfalen GmbH & Co. KG";

/** Returns the `{email, password}` of the seeded company's member with `role`. */
export function getSeededLogin(role) {
  const { email } = TEST_LOGINS.logins.find((login) => login.role === role);
  return { email, password: TEST_LOGINS.password };
}
