// Regenerates the OpenAPI file, the app's API types and the migrations, and fails if any of them changed.
import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";

const GENERATED_PATHS = [
  "server/openapi.json",
  "src/services/api/schema.d.ts",
  "server/migrations/meta/_journal.json",
];

const previousContents = GENERATED_PATHS.map((path) => readFileSync(path, "utf8"));
execSync("npm run generate:api && npm run generate:migration --prefix server");
const outdatedPaths = GENERATED_PATHS.filter(
  (path, index) => readFileSync(path, "utf8") !== previousContents[index],
);

if (outdatedPaths.length > 0) {
  console.error(`Regenerated outdated files; review and commit them: ${outdatedPaths.join(", ")}`);
  process.exit(1);
}
console.log("Generated files are up to date.");
