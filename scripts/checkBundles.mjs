// Checks the output of `npm run export:native`: no development code, and a bounded size.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

const MAX_BUNDLE_BYTES = 9_000_000;

function readExportedJson(path) {
  return JSON.parse(readFileSync(`dist/${path}`, "utf8"));
}

for (const platform of ["android", "ios"]) {
  const { bundle, assets } = readExportedJson("metadata.json").fileMetadata[platform];
  const projectSources = readExportedJson(`${bundle}.map`).sources.filter(
    (source) => !source.includes("node_modules"),
  );
  assert.ok(
    projectSources.includes("/src/App.tsx"),
    `${platform} source map does not list /src/App.tsx`,
  );
  assert.deepEqual(
    projectSources.filter((source) => /^\/(dev|test|e2e|server)\//.test(source)),
    [],
  );

  const paths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...paths].reduce((sum, path) => sum + statSync(`dist/${path}`).size, 0);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB with assets, no development code`);
  assert.ok(byteCount < MAX_BUNDLE_BYTES, `${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
}
