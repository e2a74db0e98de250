// Writes server/openapi.json from the handlers, and api/schema.ts from it. With --check, only compares them.
import fs from "node:fs";
import path from "node:path";
import openapiTS, { astToString, COMMENT_HEADER } from "openapi-typescript";
import { ROOT_DIRECTORY } from "./lib/paths";
import { captureOutput, runScript } from "./lib/processes";
import { buildDevServer } from "./lib/serverBuild";

runScript(async () => {
  const description = await captureOutput(await buildDevServer(), ["openapi"]);
  // Without defaultNonNullable, a request field that has a default stays optional.
  const types = await openapiTS(description, { defaultNonNullable: false });
  const contentsByFile = {
    "server/openapi.json": description,
    "api/schema.ts": COMMENT_HEADER + astToString(types),
  };

  for (const [file, contents] of Object.entries(contentsByFile)) {
    const filePath = path.join(ROOT_DIRECTORY, file);
    if (fs.existsSync(filePath) && fs.readFileSync(filePath, "utf8") === contents) continue;
    if (process.argv.includes("--check")) throw new Error(`${file} is stale: run npm run generate:api`);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, contents);
  }
});
