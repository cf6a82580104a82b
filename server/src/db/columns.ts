import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { bigint, customType, timestamp, uuid } from "drizzle-orm/pg-core";

/** Column types shared by all tables. */
export const column = {
  id: () => uuid().primaryKey().defaultRandom(),
  cents: () => bigint({ mode: "number" }),
  instant: () => timestamp({ withTimezone: true }),
  bytes: customType<{ data: Buffer }>({ dataType: () => "bytea" }),
};

/** SQL `sum` as a number; 0 for no rows. */
export function sumIntegers(expression: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${expression}), 0)`.mapWith(Number);
}

export function countMatches(condition: SQLWrapper | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}
