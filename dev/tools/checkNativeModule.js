// Checks app/modules/depth-sensor as far as that is possible without Xcode or the Android SDK: the generated
// manifests, autolinking, and the syntax of both languages. Nothing here checks types.
import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, readdirSync, rmSync, symlinkSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";

import configPlugins from "expo/config-plugins.js";

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest;

const ROOT_DIRECTORY = join(import.meta.dirname, "../..");
const APP_DIRECTORY = join(ROOT_DIRECTORY, "app");
const MODULE_DIRECTORY = join(APP_DIRECTORY, "modules/depth-sensor");
const PREBUILD_INPUTS = ["app.json", "package.json", "assets", "modules"];
// The storage permissions serve the photo picker on Android 12 and older.
const EXPECTED_ANDROID_PERMISSIONS = [
  "CAMERA",
  "INTERNET",
  "READ_EXTERNAL_STORAGE",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
];
const EXPECTED_IOS_USAGES = ["Camera", "LocalNetwork", "PhotoLibrary"];

function runCommand(command, commandArguments, cwd) {
  const env = { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  return execFileSync(command, commandArguments, { cwd, env, encoding: "utf8", stdio: "pipe" });
}

function runPackageBinary(name, binaryArguments, cwd) {
  return runCommand(join(ROOT_DIRECTORY, "node_modules/.bin", name), binaryArguments, cwd);
}

async function checkAndroidManifests(projectDirectory) {
  const { manifest } = await readAndroidManifestAsync(
    join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
  );
  const permissions = manifest["uses-permission"]
    .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
    .map(({ $: attributes }) => attributes["android:name"].replace("android.permission.", ""));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const moduleFile = await readAndroidManifestAsync(join(MODULE_DIRECTORY, "android/src/main/AndroidManifest.xml"));
  const [{ $: arCoreEntry }] = moduleFile.manifest.application[0]["meta-data"];
  assert.deepEqual({ ...arCoreEntry }, { "android:name": "com.google.ar.core", "android:value": "optional" });
  const features = manifest["uses-feature"] ?? moduleFile.manifest["uses-feature"];
  assert.equal(features, undefined, "A uses-feature element would keep some phones from installing the app");
}

function checkInfoPlist(projectDirectory) {
  const plistText = readFileSync(join(projectDirectory, "ios/Cubemark/Info.plist"), "utf8");
  const usages = [...plistText.matchAll(/<key>NS(\w+)UsageDescription<\/key>/g)].map(([, usage]) => usage);
  assert.deepEqual(usages.sort(), EXPECTED_IOS_USAGES);
  assert.ok(!plistText.includes("<string>arkit</string>"), "UIRequiredDeviceCapabilities must not list arkit");
}

async function checkManifests() {
  const projectDirectory = mkdtempSync(join(tmpdir(), "cubemark-prebuild-"));
  try {
    for (const name of PREBUILD_INPUTS) {
      cpSync(join(APP_DIRECTORY, name), join(projectDirectory, name), { recursive: true });
    }
    symlinkSync(join(ROOT_DIRECTORY, "node_modules"), join(projectDirectory, "node_modules"));
    runPackageBinary("expo", ["prebuild", "--no-install"], projectDirectory);
    await checkAndroidManifests(projectDirectory);
    checkInfoPlist(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

function resolveModule(platform) {
  const resolveArguments = ["resolve", "--platform", platform, "--json"];
  const { modules } = JSON.parse(runPackageBinary("expo-modules-autolinking", resolveArguments, APP_DIRECTORY));
  const linkedModule = modules.find(({ packageName }) => packageName === "depth-sensor");
  assert.ok(linkedModule, `Autolinking does not find depth-sensor for platform ${platform}`);
  return linkedModule;
}

function checkAutolinking() {
  const [{ class: swiftClass }] = resolveModule("apple").modules;
  const swiftSource = readFileSync(join(MODULE_DIRECTORY, "ios", `${swiftClass}.swift`), "utf8");
  assert.ok(swiftSource.includes(`public class ${swiftClass}: Module`), `${swiftClass} is not a public Expo module`);

  const [{ classifier }] = resolveModule("android").projects[0].modules;
  const kotlinPath = join(MODULE_DIRECTORY, "android/src/main/java", `${classifier.replaceAll(".", "/")}.kt`);
  const kotlinDeclaration = `class ${classifier.split(".").at(-1)} : Module()`;
  assert.ok(readFileSync(kotlinPath, "utf8").includes(kotlinDeclaration), `${classifier} is not an Expo module`);
}

function checkKotlinSyntax() {
  runCommand("ktlint", ["src/**/*.kt"], join(MODULE_DIRECTORY, "android"));
}

function checkSwiftSyntax() {
  const requireParserPackage = createRequire(join(import.meta.dirname, "swiftParser/package.json"));
  const Parser = requireParserPackage("tree-sitter");
  const parser = new Parser();
  parser.setLanguage(requireParserPackage("tree-sitter-swift"));
  const swiftDirectory = join(MODULE_DIRECTORY, "ios");
  for (const fileName of readdirSync(swiftDirectory).filter((name) => name.endsWith(".swift"))) {
    const { rootNode } = parser.parse(readFileSync(join(swiftDirectory, fileName), "utf8"));
    const lineNumbers = rootNode.descendantsOfType("ERROR").map(({ startPosition }) => startPosition.row + 1);
    assert.ok(!rootNode.hasError, `${fileName} has a syntax error; unparsed lines: [${lineNumbers}]`);
  }
}

const CHECKS = {
  Manifests: checkManifests,
  Autolinking: checkAutolinking,
  "Kotlin syntax (needs ktlint on PATH)": checkKotlinSyntax,
  "Swift syntax": checkSwiftSyntax,
};

for (const [name, runCheck] of Object.entries(CHECKS)) {
  try {
    await runCheck();
    console.log(`${name}: passed`);
  } catch (error) {
    console.error(`${name}: failed\n${error.stdout ?? ""}${error.message}`);
    process.exitCode = 1;
  }
}
