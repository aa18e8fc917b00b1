import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    testTimeout: 30_000,
    // Number formats follow the process's locale.
    env: { LC_ALL: "en_US.UTF-8" },
    projects: [
      { extends: true, test: { name: "node", include: ["{common,dev}/**/__tests__/*.test.js"] } },
      { extends: true, test: { name: "panel", environment: "jsdom", include: ["panel/**/__tests__/*.test.{js,jsx}"] } },
    ],
  },
});
