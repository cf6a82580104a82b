import { randomUUID } from "node:crypto";
import type { Context } from "../../src/context.ts";
import { insertRows } from "../../src/db/bulk.ts";
import type { ClientRecord } from "../../src/db/clientRecords.ts";
import {
  assetEntries,
  debtEntries,
  goalEntries,
  type EntryTable,
} from "../../src/db/tables/trackedRecords.ts";
import { createAsset } from "../../src/features/assets/service.ts";
import { createDebt } from "../../src/features/debts/service.ts";
import { createGoal } from "../../src/features/goals/service.ts";
import { addMonths, countMonthsBetween, getLocalMonth, listMonths } from "../../src/utils/dates.ts";
import type { ClientProfile } from "./clientProfiles.ts";
import type { AmountHistory, CoachingProfile } from "./coachingProfiles.ts";

function calculateCents([currentAmount, monthlyChange]: AmountHistory, monthsAgo = 0): number {
  return Math.round(100 * (currentAmount - monthsAgo * monthlyChange));
}

export async function seedTrackedRecords(
  context: Context,
  client: ClientRecord,
  profile: ClientProfile & CoachingProfile,
): Promise<void> {
  const currentMonth = getLocalMonth(context.clock.getCurrentTime(), client.timeZone);

  function seedEarlierEntries(
    table: EntryTable,
    recordId: string,
    history: AmountHistory,
  ): Promise<void> {
    const entries = listMonths(addMonths(currentMonth, -1), profile.monthCount - 1).map(
      (month) => ({
        recordId,
        month,
        amountCents: calculateCents(history, countMonthsBetween(month, currentMonth)),
      }),
    );
    return insertRows(context.db, table, entries);
  }

  for (const { history, ...fields } of profile.assets ?? []) {
    const id = randomUUID();
    await createAsset(context, client, id, { ...fields, valueCents: calculateCents(history) });
    await seedEarlierEntries(assetEntries, id, history);
  }
  for (const { history, ...fields } of profile.debts ?? []) {
    const id = randomUUID();
    await createDebt(context, client, id, { ...fields, balanceCents: calculateCents(history) });
    await seedEarlierEntries(debtEntries, id, history);
  }
  for (const { history, dueInMonths, ...fields } of profile.goals ?? []) {
    const id = randomUUID();
    const dueMonth = addMonths(currentMonth, dueInMonths);
    await createGoal(context, client, id, {
      ...fields,
      dueMonth,
      savedCents: calculateCents(history),
    });
    await seedEarlierEntries(goalEntries, id, history);
  }
}
