// Exports the iOS and Android production bundles, and fails when either contains a module from dev/.
import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const PLATFORMS = ["ios", "android"];
const DEV_SOURCE = /^\/dev\/|\/@cubemark\/dev\//;

function exportBundles(outputDirectory) {
  const platformArguments = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  execFileSync("npx", ["expo", "export", ...platformArguments, "--source-maps", "--output-dir", outputDirectory], {
    cwd: "app",
    stdio: ["ignore", "ignore", "inherit"],
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_PUBLIC_API_URL: "https://example.com" },
  });
}

function checkBundle(outputDirectory, platform) {
  const bundleDirectory = join(outputDirectory, "_expo/static/js", platform);
  const sourceMapName = readdirSync(bundleDirectory).find((name) => name.endsWith(".map"));
  const { sources } = JSON.parse(readFileSync(join(bundleDirectory, sourceMapName), "utf8"));
  // The app's own entry shows that the paths have the form that DEV_SOURCE expects.
  if (!sources.includes("/app/index.js")) throw new Error(`The ${platform} source map does not list /app/index.js`);
  const devSources = sources.filter((source) => DEV_SOURCE.test(source));
  if (devSources.length > 0) throw new Error(`The ${platform} bundle contains ${devSources.join(", ")}`);
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), "cubemark-bundles-"));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
