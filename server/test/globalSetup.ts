import { randomBytes } from "node:crypto";
import type { TestProject } from "vitest/node";
import { createEmptyDatabase, dropDatabase, getDatabaseUrl } from "../dev/databaseServer.ts";
import { describeConnectionError } from "../src/db/errors.ts";
import { migrateDatabase } from "../src/db/migrations.ts";

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = `prumo_test_${randomBytes(6).toString("hex")}`;
  await createEmptyDatabase(templateName).catch((error) => {
    throw new Error(describeConnectionError(error) ?? error.message);
  });
  await migrateDatabase(getDatabaseUrl(templateName));
  project.provide("templateName", templateName);
  return () => dropDatabase(templateName);
}
