import type { Pool } from "pg";
import type { Logger } from "pino";
import type { TransactionCategorizer } from "./categorization/index.ts";
import type { Config } from "./config.ts";
import { createDatabase, createPool, type Database } from "./db/database.ts";
import { createLogger } from "./logger.ts";
import type { ActionPlanGenerator } from "./planning/index.ts";
import type { LanguageModel } from "./providers/languageModel/LanguageModel.ts";
import type { CalendarProvider } from "./providers/calendar/CalendarProvider.ts";
import type { Mailer } from "./providers/mailer/Mailer.ts";
import type { OpenFinanceProvider } from "./providers/openFinance/OpenFinanceProvider.ts";
import type { PushSender } from "./providers/push/PushSender.ts";
import { createStatementParser, type StatementParser } from "./statements/index.ts";
import type { Billing } from "./providers/billing/Billing.ts";

export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = { getCurrentTime: () => new Date() };

/** What an entry point hands in. An integration that is not configured is null. */
export interface Providers {
  clock: Clock;
  mailer: Mailer;
  categorizer: TransactionCategorizer;
  planGenerator: ActionPlanGenerator;
  languageModel: LanguageModel | null;
  billing: Billing | null;
  pushSender: PushSender | null;
  openFinance: OpenFinanceProvider | null;
  calendar: CalendarProvider | null;
}

/** The dependencies of every route, job and service. */
export interface Context extends Providers {
  config: Config;
  logger: Logger;
  pool: Pool;
  /** Inside `runInTransaction`, the transaction. */
  db: Database;
  statementParser: StatementParser;
}

export function createContext<Given extends Providers>(
  config: Config,
  providers: Given,
): Given & Omit<Context, keyof Providers> {
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger);
  return {
    ...providers,
    config,
    logger,
    pool,
    db: createDatabase(pool),
    statementParser: createStatementParser(),
  };
}

export async function closeContext(context: Context): Promise<void> {
  await context.statementParser.close();
  await context.pool.end();
}

/** Calls `operation` with a context whose `db` is a transaction. A nested call uses a savepoint. */
export function runInTransaction<Result>(
  context: Context,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  return context.db.transaction((db) => operation({ ...context, db }));
}
