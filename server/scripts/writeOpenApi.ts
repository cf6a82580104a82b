import { writeFileSync } from "node:fs";
import { apiRoutes } from "../src/features/index.ts";
import { createOpenApiDocument } from "../src/http/openApi.ts";

writeFileSync(
  new URL("../openapi.json", import.meta.url),
  `${JSON.stringify(createOpenApiDocument(apiRoutes), null, 2)}\n`,
);
