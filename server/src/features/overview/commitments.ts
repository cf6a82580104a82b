import { and, eq, isNotNull, lt, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/preparedQuery.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { groupItems, sumValues } from "../../utils/collections.ts";
import { addMonths, getMonth, listMonths } from "../../utils/dates.ts";
import type { Commitments } from "./schemas.ts";

interface Installment {
  accountId: string | null;
  merchantKey: string;
  merchantName: string;
  date: string;
  amountCents: number;
  number: number;
  count: number;
}

function getLastMonth({ date, number, count }: Installment): string {
  return addMonths(getMonth(date), count - number);
}

/** Keeps the latest stored installment of each purchase. Two equal purchases keep one each. */
function selectLatestInstallments(installments: Installment[]): Installment[] {
  const purchases = groupItems(
    installments,
    (row) => `${row.accountId} ${row.merchantKey} ${row.count} ${getLastMonth(row)}`,
  );
  return [...purchases.values()].flatMap((rows) => {
    const latestNumber = Math.max(...rows.map((row) => row.number));
    return rows.filter((row) => row.number === latestNumber);
  });
}

export function calculateCommitments(installments: Installment[], month: string): Commitments {
  const purchases = selectLatestInstallments(installments)
    .map((row) => {
      const lastMonth = getLastMonth(row);
      const dueMonths = listMonths(lastMonth, row.count - row.number).filter(
        (dueMonth) => dueMonth > month,
      );
      return {
        merchantName: row.merchantName,
        installmentCents: -row.amountCents,
        remainingCount: dueMonths.length,
        lastMonth,
        dueMonths,
      };
    })
    .filter((purchase) => purchase.remainingCount > 0)
    .sort((a, b) => b.installmentCents - a.installmentCents);
  const months = [...new Set(purchases.flatMap((purchase) => purchase.dueMonths))]
    .sort()
    .map((dueMonth) => ({
      month: dueMonth,
      amountCents: sumValues(purchases, (purchase) =>
        dueMonth <= purchase.lastMonth ? purchase.installmentCents : 0,
      ),
    }));
  return { totalCents: sumValues(months, ({ amountCents }) => amountCents), months, purchases };
}

const getInstallmentsQuery = definePreparedQuery((db) => {
  const {
    accountId,
    merchantKey,
    merchantName,
    date,
    amountCents,
    installmentNumber,
    installmentCount,
  } = transactions;
  return db
    .select({
      accountId,
      merchantKey,
      merchantName,
      date,
      amountCents,
      number: sql<number>`${installmentNumber}`,
      count: sql<number>`${installmentCount}`,
    })
    .from(transactions)
    .where(
      and(
        eq(transactions.clientId, sql.placeholder("clientId")),
        lt(date, sql.placeholder("endDate")),
        isNotNull(installmentCount),
        lt(amountCents, 0),
        sql`${date} + make_interval(months => ${installmentCount} - ${installmentNumber}) >= ${sql.placeholder("endDate")}::date`,
      ),
    )
    .prepare("list_open_installments");
});

export async function getCommitments(
  db: Database,
  clientId: string,
  month: string,
): Promise<Commitments> {
  const installments = await getInstallmentsQuery(db).execute({
    clientId,
    endDate: `${addMonths(month, 1)}-01`,
  });
  return calculateCommitments(installments, month);
}
