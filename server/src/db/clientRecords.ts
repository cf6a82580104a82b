import { eq, getTableColumns, sql } from "drizzle-orm";
import type { Language } from "../locales/languages.ts";
import type { Database } from "./database.ts";
import { definePreparedQuery } from "./preparedQuery.ts";
import { clients } from "./tables/clients.ts";
import { users } from "./tables/users.ts";

export type ClientRecord = typeof clients.$inferSelect & {
  educatorName: string;
  educatorLanguage: Language;
  /** The educator's time zone, which defines "today" and "this month" for the client. */
  timeZone: string;
};

const getClientQuery = definePreparedQuery((db) =>
  db
    .select({
      ...getTableColumns(clients),
      educatorName: users.name,
      educatorLanguage: users.language,
      timeZone: users.timeZone,
    })
    .from(clients)
    .innerJoin(users, eq(users.id, clients.educatorId))
    .where(eq(clients.id, sql.placeholder("clientId")))
    .prepare("find_client"),
);

/** Checks no permission: routes receive their client from `requireClientAccess`. */
export async function findClient(
  db: Database,
  clientId: string,
): Promise<ClientRecord | undefined> {
  const [client] = await getClientQuery(db).execute({ clientId });
  return client;
}
