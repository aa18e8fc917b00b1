import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";
import globals from "globals";

const TEST_FILES = ["**/__tests__/**", "app/testing/**"];

function restrictZone(target, from, message) {
  return { target, from, message };
}

const IMPORT_ZONES = [
  restrictZone(["./app", "./common", "./panel"], "./dev", "Product code does not import dev/."),
  restrictZone("./common", ["./app", "./panel"], "common/ does not import its users."),
  restrictZone("./panel", "./app", "The panel shares code with the app only through common/."),
  restrictZone("./app/src/state", ["./app/src/screens", "./app/src/components"], "State does not import views."),
  restrictZone(
    "./app/src/sync",
    ["./app/src/screens", "./app/src/components", "./app/src/state", "./app/src/device"],
    "sync/ imports only common/, and receives its device adapters.",
  ),
  restrictZone(
    ["./app/src/screens", "./app/src/components"],
    ["./app/src/sync", "./app/src/device"],
    "Views reach sync/ and the device adapters through state/.",
  ),
];

const PROPERTIES_MISSING_IN_HERMES = [
  { property: "toSorted" },
  { property: "groupBy" },
  { object: "Array", property: "fromAsync" },
].map((entry) => ({ ...entry, message: "Browsers and Node have it, but Hermes on the phones does not." }));

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "app/ios", "app/android", "server", "test-results", "**/*.d.ts"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "no-nested-ternary": "error",
      "import/order": ["error", { groups: ["builtin", ["external", "internal"], "parent", "sibling"] }],
    },
  },
  {
    files: ["{app,common,panel}/**"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: IMPORT_ZONES,
        },
      ],
    },
  },
  {
    files: ["{app,common}/**"],
    ignores: TEST_FILES,
    rules: { "no-restricted-properties": ["error", ...PROPERTIES_MISSING_IN_HERMES] },
  },
  {
    files: ["app/src/dimensioning/**"],
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^[^.]", message: "dimensioning/ imports no package." }] },
      ],
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [{ target: "./app/src/dimensioning", from: ".", except: ["./app/src/dimensioning"] }],
        },
      ],
    },
  },
  {
    files: ["{bench,dev,e2e}/**", "**/*.config.{js,cjs}", "**/__tests__/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["app/**/__tests__/**", "app/testing/**"], languageOptions: { globals: globals.jest } },
]);
