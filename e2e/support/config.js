import which from "which";

// The headless shell draws no browser interface, and so needs less processor time.
const CHROMIUM_NAMES = ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"];

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ?? CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.");
  return path;
}

/** The settings that the flows and the screenshots share. */
export const BASE_CONFIG = {
  globalSetup: `${import.meta.dirname}/globalSetup.js`,
  // One directory per run, so that runs side by side keep their traces apart.
  outputDir: `test-results/${(process.env.E2E_RUN_ID ??= String(process.pid))}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The report lists a flow that needed its retry as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: findChromium() },
    locale: "en-US",
    timezoneId: "Europe/Amsterdam",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
};

export const BUILD_PROJECTS = [
  { name: "build app", testDir: import.meta.dirname, testMatch: "buildApp.setup.js" },
  { name: "build panel", testDir: import.meta.dirname, testMatch: "buildPanel.setup.js" },
];

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const PANEL_VIEWPORT = { width: 1440, height: 900 };
