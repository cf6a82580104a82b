import { sql } from "drizzle-orm";
import { expect } from "vitest";
import { test } from "../test/fixtures.ts";
import { createLogger } from "./logger.ts";

test("logs a query error's SQLSTATE without its parameters", async ({ app }) => {
  const lines = [];
  const error = await app.context.db
    .execute(sql`select ${"Ana Ribeiro"}::integer`)
    .catch((queryError) => queryError);

  createLogger("info", { write: (line) => lines.push(line) }).error({ error }, "request failed");

  expect(lines[0]).toContain('"code":"22P02"');
  expect(lines[0]).not.toContain("Ana Ribeiro");
});
