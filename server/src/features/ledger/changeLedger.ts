import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { updateRows } from "../../db/bulk.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { clients } from "../../db/tables/clients.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { requireRow } from "../../http/errors.ts";
import { checkLimits } from "./limitAlerts.ts";
import { resolveCategories } from "./resolveCategories.ts";

/** Runs `operation` in a transaction that holds the client's lock. Throws `not_found` if the client was deleted. */
export function runWithClientLock<Result>(
  context: Context,
  clientId: string,
  operation: (context: Context) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (context) => {
    requireRow(
      await context.db
        .select({ id: clients.id })
        .from(clients)
        .where(eq(clients.id, clientId))
        .for("no key update"),
      "client",
    );
    return operation(context);
  });
}

/**
 * Every change that can affect a client's totals goes through here. It applies `change` under the
 * client's lock, then reapplies rules and transfer matching and checks limits, in one transaction.
 */
export function changeLedger<Result>(
  context: Context,
  client: ClientRecord,
  change: (context: Context) => Promise<Result>,
): Promise<Result> {
  return runWithClientLock(context, client.id, async (context) => {
    const result = await change(context);
    await updateRows(context.db, transactions, await resolveCategories(context.db, client));
    await checkLimits(context, client);
    return result;
  });
}
