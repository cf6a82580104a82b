import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { limitChanges, limits } from "../../db/tables/limits.ts";
import { deleteClientRow, matchClientRow } from "../../http/clientRows.ts";
import { createValidationError, requireRow } from "../../http/errors.ts";
import { getLocalMonth } from "../../utils/dates.ts";
import { loadCategoryCatalog } from "../categories/catalog.ts";
import { runWithClientLock } from "../ledger/changeLedger.ts";
import { checkLimits } from "../ledger/limitAlerts.ts";
import { deleteSubjectNotifications } from "../notifications/service.ts";
import type { NewLimit } from "./schemas.ts";

export async function createLimit(
  context: Context,
  client: ClientRecord,
  id: string,
  { categoryId, monthlyCents }: NewLimit,
): Promise<void> {
  const category = (await loadCategoryCatalog(context.db, client.educatorId)).getById(categoryId);
  if (category.kind !== "expense" || category.isArchived) {
    throw createValidationError({ categoryId: "invalid" });
  }
  await runWithClientLock(context, client.id, async (context) => {
    const { db, clock } = context;
    const createdMonth = getLocalMonth(clock.getCurrentTime(), client.timeZone);
    await db
      .insert(limits)
      .values({ id, clientId: client.id, categoryId, initialCents: monthlyCents, createdMonth })
      .onConflictDoNothing();
    const isStored = (await db.$count(limits, matchClientRow(limits, client.id, id))) > 0;
    if (!isStored) throw createValidationError({ categoryId: "already_exists" });
    await checkLimits(context, client);
  });
}

/** The amount applies from the current month on. */
export function changeLimitAmount(
  context: Context,
  client: ClientRecord,
  limitId: string,
  monthlyCents: number,
): Promise<void> {
  return runWithClientLock(context, client.id, async (context) => {
    const { db, clock } = context;
    requireRow(
      await db
        .select()
        .from(limits)
        .where(matchClientRow(limits, client.id, limitId)),
      "limit",
    );
    const month = getLocalMonth(clock.getCurrentTime(), client.timeZone);
    await db
      .insert(limitChanges)
      .values({ limitId, month, monthlyCents })
      .onConflictDoUpdate({
        target: [limitChanges.limitId, limitChanges.month],
        set: { monthlyCents },
      });
    await checkLimits(context, client);
  });
}

export function deleteLimit(context: Context, clientId: string, id: string): Promise<void> {
  return runWithClientLock(context, clientId, async ({ db }) => {
    await deleteClientRow(db, limits, clientId, id);
    await deleteSubjectNotifications(db, id);
  });
}
