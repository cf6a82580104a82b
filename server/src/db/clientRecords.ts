import { eq, getTableColumns, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Language } from "../locales/languages.ts";
import type { Database } from "./database.ts";
import { defineQuery, type Query } from "./Query.ts";
import { clients } from "./tables/clients.ts";
import { users } from "./tables/users.ts";

export type ClientRecord = typeof clients.$inferSelect & {
  educatorName: string;
  educatorLanguage: Language;
  /** The educator's time zone, which defines "today" and "this month" for the client. */
  timeZone: string;
};

const queryClientRows = defineQuery((db, getPlaceholder) =>
  db
    .select({
      ...getTableColumns(clients),
      educatorName: users.name,
      educatorLanguage: users.language,
      timeZone: users.timeZone,
    })
    .from(clients)
    .innerJoin(users, eq(users.id, clients.educatorId))
    .where(eq(clients.id, getPlaceholder("clientId"))),
);

/** Checks no permission: routes receive their client from `authorizeClient`. */
export function queryClient(clientId: string): Query<ClientRecord | undefined> {
  return queryClientRows({ clientId }).map(([client]) => client);
}

export function findClient(db: Database, clientId: string): Promise<ClientRecord | undefined> {
  return queryClient(clientId).run(db);
}

/** Matches the rows of the clients that satisfy `condition`. Unlike a join, the array gives one index scan for all of them. */
export function matchClientIds(clientId: SQLWrapper, condition: SQL): SQL {
  return sql`${clientId} = any(array(select id from ${clients} where ${condition}))`;
}

/** The subselect hides the value from the planner, which otherwise plans a small practice's statements on every run. */
export function matchEducatorClients(educatorId: SQLWrapper): SQL {
  return sql`${clients.educatorId} = (select ${educatorId}::uuid)`;
}
