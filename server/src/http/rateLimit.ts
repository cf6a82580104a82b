import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import type { Context } from "../context.ts";
import { hashToken } from "../utils/crypto.ts";
import { HttpError } from "./errors.ts";

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
  /** `RATE_LIMIT_MULTIPLIER` does not apply. */
  isFixed?: boolean;
}

function createLimiter({ pool, config }: Context, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount * (limit.isFixed ? 1 : config.rateLimitMultiplier),
    duration: limit.windowMs / 1000,
  });
}

/**
 * Counts one use by `subject`, and throws `rate_limited` past the limit. `subject` is stored hashed.
 * Call it outside transactions: it takes its own connection.
 */
export async function consumeRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashToken(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    throw new HttpError(
      "rate_limited",
      `${limit.name} limit exceeded; retry in ${Math.ceil(error.msBeforeNext / 1000)} s`,
    );
  }
}

/** Reverses one `consumeRateLimit`. */
export async function refundRateLimit(
  context: Context,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).reward(hashToken(subject));
}
