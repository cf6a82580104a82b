import type { Schema } from "@/services/api";
import {
  addRecord,
  defineHandler,
  findRecord,
  generateId,
  removeRecord,
  createPage,
  type Handler,
} from "../handler";
import { CATEGORIES } from "./categories";

type Transaction = Schema<"Transaction">;

export function createTransaction(fields: Partial<Transaction> = {}): Transaction {
  const { date = "2026-10-05", description = "iFood", category = CATEGORIES.food } = fields;
  return {
    id: generateId(),
    date,
    statementDate: date,
    description,
    merchantName: description,
    amountCents: -5890,
    installmentNumber: null,
    installmentCount: null,
    category,
    categoryId: category.id,
    categoryConfidence: 0.95,
    needsReview: false,
    userEdited: false,
    accountId: null,
    accountName: null,
    source: "import",
    ...fields,
  };
}

export function createTransactionState(): { transactions: Transaction[] } {
  return { transactions: [] };
}

export function createTransactionHandlers({
  transactions,
}: {
  transactions: Transaction[];
}): Handler[] {
  const itemPath = "/clients/{clientId}/transactions/{transactionId}";
  return [
    defineHandler(
      "get",
      "/clients/{clientId}/transactions",
      ({ query: { month = "", search = "" } }) => ({
        ...createPage(
          transactions.filter(
            ({ date, description }) => date.startsWith(month) && description.includes(search),
          ),
        ),
        dayTotals: {},
        reviewCount: transactions.filter((transaction) => transaction.needsReview).length,
      }),
    ),
    defineHandler("post", "/clients/{clientId}/transactions", ({ body }) =>
      addRecord(transactions, createTransaction(body)),
    ),
    defineHandler("get", itemPath, ({ params }) => ({
      ...findRecord(transactions, params.transactionId),
      similarCount: 0,
    })),
    defineHandler("patch", itemPath, ({ params, body }) =>
      Object.assign(findRecord(transactions, params.transactionId), body),
    ),
    defineHandler("delete", itemPath, ({ params }) =>
      removeRecord(transactions, params.transactionId),
    ),
  ];
}
