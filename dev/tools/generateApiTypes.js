import { writeFileSync } from "node:fs";

import { buildApiFiles } from "./apiFiles.js";

for (const [path, content] of Object.entries(await buildApiFiles())) writeFileSync(path, content);
