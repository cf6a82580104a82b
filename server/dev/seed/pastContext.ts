import type { Context } from "../../src/context.ts";
import { addMilliseconds } from "../../src/utils/dates.ts";

/** Returns a context whose clock stands `durationMs` earlier, so that services date their records then. */
export function createPastContext(context: Context, durationMs: number): Context {
  const time = addMilliseconds(context.clock.getCurrentTime(), -durationMs);
  return { ...context, clock: { getCurrentTime: () => time } };
}
