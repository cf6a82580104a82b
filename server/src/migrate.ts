import { z } from "zod";
import { databaseUrlSchema, parseEnvironment } from "./config.ts";
import { migrateDatabase } from "./db/migrations.ts";
import { exitWithStartupError } from "./server.ts";

async function main(): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(
    z.object({ DATABASE_URL: databaseUrlSchema }),
    process.env,
  );
  await migrateDatabase(DATABASE_URL);
  console.log("The database is up to date.");
}

main().catch(exitWithStartupError);
