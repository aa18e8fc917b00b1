import { execFileSync } from "node:child_process";

import { test } from "@playwright/test";

test("build the panel", () => {
  execFileSync("npx", ["vite", "build", "panel", "--emptyOutDir", "--outDir", process.env.E2E_PANEL_DIRECTORY]);
});
