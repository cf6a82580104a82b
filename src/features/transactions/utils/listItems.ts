import type { Schema } from "@/services/api";

export type ListItem =
  | { type: "day"; key: string; date: string; totalCents: number | undefined }
  | {
      type: "transaction";
      key: string;
      transaction: Schema<"Transaction">;
      isFirst: boolean;
      isLast: boolean;
    };

/** Puts a heading before each day's transactions, which arrive sorted by date. */
export function createListItems(
  transactions: Schema<"Transaction">[],
  dayTotals: Record<string, number>,
): ListItem[] {
  return transactions.flatMap((transaction, index): ListItem[] => {
    const { id, date } = transaction;
    const isFirst = transactions[index - 1]?.date !== date;
    const row: ListItem = {
      type: "transaction",
      key: id,
      transaction,
      isFirst,
      isLast: transactions[index + 1]?.date !== date,
    };
    return isFirst ? [{ type: "day", key: date, date, totalCents: dayTotals[date] }, row] : [row];
  });
}
