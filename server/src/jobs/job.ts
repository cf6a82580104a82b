import { sql } from "drizzle-orm";
import type { Context } from "../context.ts";
import type { Database } from "../db/database.ts";

/** With graphile-worker's exponential backoff, 12 attempts span about a day. */
const DEFAULT_MAX_ATTEMPTS = 12;

/** A payload holds ids only: the queue is not erased when a client is deleted. */
export interface Job<Payload = unknown> {
  name: string;
  /** Cron expression, in UTC, for a job that runs without being enqueued. */
  schedule?: string;
  maxAttempts?: number;
  /** Must be idempotent, and must return when its record no longer exists. Throw to retry. */
  run(context: Context, payload: Payload): Promise<void>;
  /** Called when the last attempt throws. */
  handleFinalFailure?(context: Context, payload: Payload): Promise<void>;
}

interface EnqueueOptions {
  /** Replaces a waiting job of the same name and key. */
  key?: string;
}

/** Pass the transaction that causes the job as `db`, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  db: Database,
  job: Job<Payload>,
  payload: Payload,
  { key }: EnqueueOptions = {},
): Promise<void> {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      max_attempts => ${job.maxAttempts ?? DEFAULT_MAX_ATTEMPTS},
      job_key => ${key ? `${job.name}:${key}` : null}
    )`);
}
