import { and, eq, ne, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { bankConnections, type ConnectionRecord } from "../../db/tables/banks.ts";
import { matchClientRow } from "../../http/clientRows.ts";
import { HttpError, requireRow } from "../../http/errors.ts";
import type { OpenFinanceProvider } from "../../providers/openFinance/OpenFinanceProvider.ts";

export const hasConsent = and(
  ne(bankConnections.status, "revoked"),
  sql`${bankConnections.error} is distinct from 'consent_invalid'`,
);

/** Stops matching once `connection` is revoked, loses its consent or is renewed under another `itemId`. */
export function matchConsent(connection: ConnectionRecord): SQL | undefined {
  return and(
    eq(bankConnections.id, connection.id),
    eq(bankConnections.itemId, connection.itemId),
    hasConsent,
  );
}

export function requireProvider({ openFinance }: Context): OpenFinanceProvider {
  if (!openFinance)
    throw new HttpError("integration_unavailable", "Open Finance is not configured");
  return openFinance;
}

export async function requireConnection(
  db: Database,
  clientId: string,
  id: string,
): Promise<ConnectionRecord> {
  return requireRow(
    await db
      .select()
      .from(bankConnections)
      .where(matchClientRow(bankConnections, clientId, id)),
    "connection",
  );
}
