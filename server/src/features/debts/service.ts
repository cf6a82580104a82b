import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { defineQuery, type Query } from "../../db/Query.ts";
import { debtEntries, debts } from "../../db/tables/trackedRecords.ts";
import { calculateInterestCents } from "../../utils/amortization.ts";
import { sumValues } from "../../utils/collections.ts";
import type { History } from "../tracking/history.ts";
import { defineHistoryQuery, saveEntry, type TrackedTables } from "../tracking/service.ts";
import { projectDebt } from "./projection.ts";
import type { Debt, DebtTotals, NewDebt } from "./schemas.ts";

export const DEBT_TABLES: TrackedTables = { records: debts, entries: debtEntries };

const queryHistories = defineHistoryQuery(
  DEBT_TABLES,
  defineQuery((db, getPlaceholder) =>
    db
      .select()
      .from(debts)
      .where(eq(debts.clientId, getPlaceholder("clientId")))
      .orderBy(debts.creditor, debts.id),
  ),
);

function calculatePaidPercent({ entries, baseMonth, amountCents }: History): number {
  if (amountCents === 0) return 100;
  const pastEntries = entries.filter((entry) => entry.month <= baseMonth);
  const highestCents = Math.max(...pastEntries.map((entry) => entry.amountCents));
  return Math.floor((100 * (highestCents - amountCents)) / highestCents);
}

/** Orders open debts by rate, highest first, and puts paid ones last. */
function compareDebts(a: Debt, b: Debt): number {
  return (
    Number(a.status === "paid_off") - Number(b.status === "paid_off") ||
    (b.rate ?? 0) - (a.rate ?? 0) ||
    b.balanceCents - a.balanceCents
  );
}

export function queryDebts(context: Context, client: ClientRecord, month?: string): Query<Debt[]> {
  return queryHistories(context, client, month).map((rows) =>
    rows
      .map((debt) => ({
        ...debt,
        ...projectDebt(debt),
        balanceCents: debt.amountCents,
        paidPercent: calculatePaidPercent(debt),
        monthlyInterestCents:
          debt.rate === null ? null : calculateInterestCents(debt.amountCents, debt.rate),
      }))
      .sort(compareDebts),
  );
}

function sumKnownAmounts(amounts: (number | null)[]): number | null {
  return amounts.every((cents) => cents === null)
    ? null
    : sumValues(amounts, (cents) => cents ?? 0);
}

export function calculateDebtTotals(items: Debt[]): DebtTotals {
  const openDebts = items.filter((debt) => debt.status !== "paid_off");
  const payoffMonths = openDebts.map((debt) => debt.payoffMonth);
  return {
    balanceCents: sumValues(openDebts, (debt) => debt.balanceCents),
    monthlyInterestCents: sumKnownAmounts(openDebts.map((debt) => debt.monthlyInterestCents)),
    monthlyPaymentCents: sumKnownAmounts(openDebts.map((debt) => debt.monthlyPaymentCents)),
    payoffMonth: payoffMonths.includes(null) ? null : (payoffMonths.sort().at(-1) ?? null),
  };
}

export function createDebt(
  context: Context,
  client: ClientRecord,
  id: string,
  { balanceCents, month, ...fields }: NewDebt,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await context.db
      .insert(debts)
      .values({ ...fields, id, clientId: client.id })
      .onConflictDoNothing();
    await saveEntry(context, DEBT_TABLES, client, {
      recordId: id,
      month,
      amountCents: balanceCents,
    });
  });
}
