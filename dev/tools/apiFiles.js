import openapiTS, { COMMENT_HEADER, astToString } from "openapi-typescript";

import { runPythonModule } from "../python.js";

/** Returns the generated files' contents by their paths from the repository root. */
export async function buildApiFiles() {
  const openApiJson = runPythonModule(["cubemark.openapi"]);
  const declarations = astToString(await openapiTS(JSON.parse(openApiJson)));
  return { "server/openapi.json": openApiJson, "common/src/api/schema.d.ts": COMMENT_HEADER + declarations };
}
