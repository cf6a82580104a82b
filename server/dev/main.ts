import cors from "cors";
import express from "express";
import { createApp } from "../src/app.ts";
import { systemClock } from "../src/context.ts";
import { migrateDatabase } from "../src/db/migrations.ts";
import { exitWithStartupError, startServer } from "../src/server.ts";
import { createConsoleRouter } from "./console/consoleRouter.tsx";
import { createDatabaseIfMissing } from "./databaseServer.ts";
import { parseDevConfig } from "./devConfig.ts";
import { createDevContext } from "./devContext.ts";
import { seedDatabase } from "./seed/seedDatabase.ts";

async function main(): Promise<void> {
  const config = parseDevConfig(process.env);
  await createDatabaseIfMissing(config.databaseUrl);
  await migrateDatabase(config.databaseUrl);
  const context = createDevContext(config, systemClock);
  await seedDatabase(context);

  const app = express();
  // The browser preview runs on Metro's origin.
  app.use(["/api", "/health"], cors({ maxAge: 3600 }));
  app.use("/dev", createConsoleRouter(context));
  app.use(createApp(context));
  await startServer(context, app);
  console.log(`Server ready at ${config.publicUrl}`);
}

main().catch(exitWithStartupError);
