import { Logger, type RunnerOptions, type Task } from "graphile-worker";
import type { Context } from "../context.ts";
import type { Job } from "./job.ts";

function createTask(context: Context, job: Job): Task {
  return async (payload, { job: { attempts, max_attempts: maxAttempts } }) => {
    try {
      await job.run(context, payload);
    } catch (error) {
      context.logger.error({ error, job: job.name, attempts }, "job failed");
      if (attempts >= maxAttempts) await job.handleFinalFailure?.(context, payload);
      // The queue stores the message, and that of the original error can contain personal data.
      throw new Error(`${job.name} failed on attempt ${attempts}`);
    }
  };
}

export function createRunnerOptions(context: Context, jobs: Job[]): RunnerOptions {
  return {
    pgPool: context.pool,
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => context.logger[level === "error" ? "warn" : "debug"](message),
    ),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, createTask(context, job)])),
  };
}
