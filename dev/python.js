import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { join } from "node:path";

export const REPOSITORY_DIRECTORY = join(import.meta.dirname, "..");
export const PYTHON_PATH = join(REPOSITORY_DIRECTORY, "server/.venv/bin/python");
export const DATABASE_URL = process.env.DATABASE_URL ?? "mysql+pymysql://root@127.0.0.1:3306/cubemark_dev";

const INSTALL_COMMAND = "python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt";

export function createPythonEnvironment(variables) {
  return {
    ...process.env,
    PYTHONPATH: join(REPOSITORY_DIRECTORY, "server"),
    PYTHONUNBUFFERED: "1",
    DATABASE_URL,
    ...variables,
  };
}

/** Returns the address of the database `databaseName` on the server of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(DATABASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `python -m ...moduleArguments` and returns its output. A failure throws with Python's own error output. */
export function runPythonModule(moduleArguments, variables) {
  if (!existsSync(PYTHON_PATH)) throw new Error(`The server's packages are not installed. Run: ${INSTALL_COMMAND}`);
  const { status, stdout, stderr } = spawnSync(PYTHON_PATH, ["-m", ...moduleArguments], {
    cwd: REPOSITORY_DIRECTORY,
    env: createPythonEnvironment(variables),
    encoding: "utf8",
  });
  if (status !== 0) throw new Error(`${stdout}${stderr}`.trim());
  return stdout;
}
