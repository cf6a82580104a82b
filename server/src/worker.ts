import { parseCronItems, run, type Runner } from "graphile-worker";
import type { Context } from "./context.ts";
import { jobs } from "./features/index.ts";
import { createRunnerOptions } from "./jobs/runnerOptions.ts";

const JOB_CONCURRENCY = 4;

export function startWorker(context: Context): Promise<Runner> {
  const cronItems = jobs.flatMap(({ name, schedule }) =>
    schedule ? { task: name, match: schedule, options: { maxAttempts: 3 } } : [],
  );
  return run({
    ...createRunnerOptions(context, jobs),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: parseCronItems(cronItems),
  });
}
