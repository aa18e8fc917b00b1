import { execFileSync } from "node:child_process";

import { test } from "@playwright/test";

test("build the app's browser preview", () => {
  test.skip(Boolean(process.env.APP_PREVIEW_URL), "APP_PREVIEW_URL names a running preview");
  test.setTimeout(900_000);
  execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", process.env.E2E_APP_DIRECTORY], {
    cwd: new URL("../../dev", import.meta.url),
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
});
