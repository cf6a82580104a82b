// A server process with fake providers and no seed, on a database that is already migrated.
import { parseDevConfig } from "../dev/devConfig.ts";
import { createDevContext } from "../dev/devContext.ts";
import { createApp } from "../src/app.ts";
import { systemClock } from "../src/context.ts";
import { startServer } from "../src/server.ts";
import { FakeClock } from "./FakeClock.ts";

const context = createDevContext(
  parseDevConfig(process.env),
  process.argv.includes("--system-clock") ? systemClock : new FakeClock(),
);
await startServer(context, createApp(context));
