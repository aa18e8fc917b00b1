import { fileURLToPath } from "node:url";

const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native(-community)?",
  "@react-navigation",
  "expo",
  "@expo",
  "three",
  "react-error-boundary",
  "standard-navigation",
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/app"],
    testMatch,
    // A global lookup is slow in Jest's sandbox, and the depth simulator makes millions of them.
    sandboxInjectedGlobals: ["Math", "Infinity"],
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    // Metro imports three's ES module. Its CommonJS entry only prints a deprecation warning and forwards to that.
    moduleNameMapper: { "^three$": fileURLToPath(import.meta.resolve("three")) },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
  };
}

// Everything runs under the iOS preset. Code that can differ by platform runs under the Android preset too.
export default {
  // With a cold cache, the first test of a file also pays for transforming the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: [
    createProject("ios", ["**/__tests__/*.test.js"]),
    createProject("android", ["**/{screens,components,device}/**/__tests__/*.test.js"]),
  ],
};
