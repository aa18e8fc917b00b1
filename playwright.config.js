import { defineConfig } from "@playwright/test";

import { BASE_CONFIG, BUILD_PROJECTS, PANEL_VIEWPORT, PHONE_VIEWPORT } from "./e2e/support/config.js";

export default defineConfig(BASE_CONFIG, {
  projects: [
    ...BUILD_PROJECTS,
    { name: "sync", testDir: "e2e/sync" },
    { name: "app", testDir: "e2e/app", dependencies: ["build app"], use: { viewport: PHONE_VIEWPORT } },
    {
      name: "panel",
      testDir: "e2e/panel",
      dependencies: ["build app", "build panel"],
      use: { viewport: PANEL_VIEWPORT },
    },
  ],
});
