// The dev entry on a throwaway database, which is dropped when the server stops.
import { randomBytes } from "node:crypto";
import { dropDatabase, getDatabaseUrl } from "../dev/databaseServer.ts";

const databaseName = `prumo_e2e_${randomBytes(6).toString("hex")}`;
process.env.DATABASE_URL = getDatabaseUrl(databaseName);
process.once("beforeExit", () => void dropDatabase(databaseName));
await import("../dev/main.ts");
