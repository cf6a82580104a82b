import { and, eq } from "drizzle-orm";
import { updateRows } from "../../db/bulk.ts";
import { findClient } from "../../db/clientRecords.ts";
import { accounts } from "../../db/tables/accounts.ts";
import { transactions } from "../../db/tables/transactions.ts";
import type { Job } from "../../jobs/job.ts";
import { changeLedger } from "./changeLedger.ts";
import { suggestCategories } from "./suggestCategories.ts";

export const retryCategorizationJob: Job<{ clientId: string }> = {
  name: "retry_categorization",
  async run(context, { clientId }) {
    const client = await findClient(context.db, clientId);
    if (!client) return;
    const rows = await context.db
      .select()
      .from(transactions)
      .leftJoin(accounts, eq(accounts.id, transactions.accountId))
      .where(and(eq(transactions.clientId, clientId), transactions.isCategorizationPending));
    const inputs = rows.map((row) => ({
      ...row.transactions,
      isCard: row.accounts?.type === "credit_card",
    }));
    const updates = (await suggestCategories(context, client, inputs)).map(
      ([{ id }, suggestion]) => ({ id, ...suggestion }),
    );
    await changeLedger(context, client, ({ db }) => updateRows(db, transactions, updates));

    const pendingCount = updates.filter((update) => update.isCategorizationPending).length;
    if (pendingCount > 0) throw new Error(`categorizer failed for ${pendingCount} transactions`);
  },
};
