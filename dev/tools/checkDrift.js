// Fails when the committed API files differ from the server's code, or the migrations from its models.
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { getDatabaseUrl, runPythonModule } from "../python.js";
import { buildApiFiles } from "./apiFiles.js";

async function checkApiFiles() {
  for (const [path, expectedContent] of Object.entries(await buildApiFiles())) {
    if (readFileSync(path, "utf8") !== expectedContent)
      throw new Error(`${path} is outdated. Run: npm run generate:api`);
  }
}

function checkMigrations() {
  const variables = { DATABASE_URL: getDatabaseUrl(`cubemark_drift_${randomUUID().slice(0, 8)}`) };
  runPythonModule(["dev.server.database", "create"], variables);
  try {
    runPythonModule(["alembic", "--config", "server/pyproject.toml", "check"], variables);
  } finally {
    runPythonModule(["dev.server.database", "drop"], variables);
  }
}

try {
  await checkApiFiles();
  checkMigrations();
  console.log("The API files and the migrations match the server's code.");
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
