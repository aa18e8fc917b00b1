import { defineConfig } from "@playwright/test";

import { BASE_CONFIG, BUILD_PROJECTS, PANEL_VIEWPORT, PHONE_VIEWPORT } from "./e2e/support/config.js";

const PANEL_SPECS = "panel*.spec.js";
const APP_VIEWPORTS = {
  "small-phone": { width: 360, height: 640 },
  phone: PHONE_VIEWPORT,
  tablet: { width: 820, height: 1180 },
};

export default defineConfig(BASE_CONFIG, {
  testDir: "e2e/screenshots",
  metadata: { isSeeded: true },
  projects: [
    ...BUILD_PROJECTS,
    ...Object.entries(APP_VIEWPORTS).map(([name, viewport]) => ({
      name,
      testIgnore: PANEL_SPECS,
      dependencies: ["build app"],
      use: { viewport, deviceScaleFactor: 2 },
    })),
    { name: "panel", testMatch: PANEL_SPECS, dependencies: ["build panel"], use: { viewport: PANEL_VIEWPORT } },
  ],
});
