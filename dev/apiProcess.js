import { spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import {
  PYTHON_PATH,
  REPOSITORY_DIRECTORY,
  createPythonEnvironment,
  getDatabaseUrl,
  runPythonModule,
} from "./python.js";

const HEALTH_POLL_INTERVAL_MS = 200;

/** Resolves when the API at `url` answers, and rejects when `apiProcess` exits first. */
export async function waitUntilHealthy(url, apiProcess) {
  while (apiProcess.exitCode === null && apiProcess.signalCode === null) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(HEALTH_POLL_INTERVAL_MS);
  }
  throw new Error(
    `The API exited with ${apiProcess.exitCode ?? apiProcess.signalCode} before it answered ${url}/health`,
  );
}

/** Starts the API on loopback with a new database, and returns `{url, databaseUrl, stop}`. `stop` drops the database. */
export async function startTemporaryApi({ port, variables, isSeeded = false, logFileDescriptor = "ignore" }) {
  const url = `http://127.0.0.1:${port}`;
  const allVariables = { DATABASE_URL: getDatabaseUrl(`cubemark_test_${randomUUID().slice(0, 8)}`), ...variables };
  runPythonModule(["dev.server.database", "create"], allVariables);

  const serverArguments = ["--host", "127.0.0.1", "--port", String(port), ...(isSeeded ? ["--seed"] : [])];
  const apiProcess = spawn(PYTHON_PATH, ["-m", "dev.server", ...serverArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: createPythonEnvironment(allVariables),
    stdio: ["ignore", logFileDescriptor, logFileDescriptor],
  });
  const exit = once(apiProcess, "exit");
  await waitUntilHealthy(url, apiProcess);

  async function stop() {
    apiProcess.kill();
    await exit;
    runPythonModule(["dev.server.database", "drop"], allVariables);
  }
  return { url, databaseUrl: allVariables.DATABASE_URL, stop };
}
