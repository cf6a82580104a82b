import type { Database } from "./database.ts";

/**
 * Builds a query once per database handle. On frequently used routes, building and planning a
 * query costs more than running it. `buildQuery` must end with `.prepare(uniqueName)`.
 */
export function definePreparedQuery<Query>(
  buildQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? buildQuery(db);
    queries.set(db, query);
    return query;
  };
}
