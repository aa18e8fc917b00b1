// `npm run dev`: starts the API, the app, the panel and the inbox. Ctrl-C, or the exit of any one, stops them all.
import { readFileSync } from "node:fs";
import { networkInterfaces } from "node:os";

import concurrently from "concurrently";

import { waitUntilHealthy } from "./apiProcess.js";
import { DEV_PORTS } from "./ports.js";
import { REPOSITORY_DIRECTORY, createPythonEnvironment, runPythonModule } from "./python.js";

const API_URL = `http://localhost:${DEV_PORTS.api}`;
const PANEL_URL = `http://localhost:${DEV_PORTS.panel}/admin`;

const COMMANDS = [
  {
    name: "api",
    prefixColor: "blue",
    // Every interface, so that a phone on the same network reaches the API.
    command: `server/.venv/bin/python -m dev.server --host 0.0.0.0 --port ${DEV_PORTS.api} --seed`,
    env: createPythonEnvironment({ PANEL_URL, SMTP_HOST: "127.0.0.1", SMTP_PORT: String(DEV_PORTS.smtp) }),
  },
  {
    name: "app",
    prefixColor: "magenta",
    command: `expo start dev --web --dev-client --port ${DEV_PORTS.app}`,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", BROWSER: "none" },
  },
  {
    name: "panel",
    prefixColor: "green",
    command: `vite panel --port ${DEV_PORTS.panel} --strictPort --clearScreen false`,
    env: { VITE_API_URL: API_URL },
  },
  { name: "inbox", prefixColor: "yellow", command: "node dev/inbox/printMail.js" },
];

function printAddresses() {
  const { password, logins } = JSON.parse(readFileSync(new URL("testLogins.json", import.meta.url), "utf8"));
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal)?.address;
  console.log(`
  App preview  http://localhost:${DEV_PORTS.app}
  Web panel    ${PANEL_URL}/
  API          ${API_URL}
  Phone        ${networkAddress ? `open http://${networkAddress}:${DEV_PORTS.app} in the development build` : "no network"}
  Mail         links and codes are printed below

  Test logins, with the password ${password}
${logins.map(({ email }) => `    ${email}`).join("\n")}
`);
}

try {
  runPythonModule(["dev.server.database", "create"]);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

console.log("Starting. The first run fills the sample company, which takes about 20 seconds.");
const { commands, result } = concurrently(COMMANDS, {
  cwd: REPOSITORY_DIRECTORY,
  killOthersOn: ["success", "failure"],
});
const apiProcess = commands.find(({ name }) => name === "api").process;
try {
  await Promise.all([result, waitUntilHealthy(`http://127.0.0.1:${DEV_PORTS.api}`, apiProcess).then(printAddresses)]);
} catch {
  // concurrently has already printed which command exited, and its output.
  process.exitCode = 1;
}
