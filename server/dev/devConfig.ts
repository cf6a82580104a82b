import { parseConfig, type Config, type Environment } from "../src/config.ts";
import { DEV_DATABASE_URL } from "./databaseServer.ts";

/** Fills in every variable that production requires, unless `environment` sets it. */
export function parseDevConfig(environment: Environment): Config {
  return parseConfig({
    LOG_LEVEL: "warn",
    RATE_LIMIT_MULTIPLIER: "1000",
    ...environment,
    DATABASE_URL: environment.DATABASE_URL || DEV_DATABASE_URL,
    PUBLIC_URL: environment.PUBLIC_URL || `http://localhost:${environment.PORT || 3001}`,
    ENCRYPTION_KEY:
      environment.ENCRYPTION_KEY || Buffer.alloc(32, "development").toString("base64"),
  });
}
