import type { TransactionRow } from "../../db/tables/transactions.ts";

/** What transfer matching reads of a transaction. */
export type TransferRow = Pick<
  TransactionRow,
  | "id"
  | "accountId"
  | "statementDate"
  | "amountCents"
  | "description"
  | "operation"
  | "counterpartyName"
  | "suggestedConfidence"
> & { isCard: boolean };
