import { defineRoute } from "../../http/route.ts";
import { exportTransactions } from "./csvExport.ts";
import { getTransaction, listTransactions } from "./queries.ts";
import {
  newTransactionSchema,
  transactionDetailSchema,
  transactionFilterSchema,
  transactionPageSchema,
  transactionQuerySchema,
  transactionSchema,
} from "./schemas.ts";
import { createTransaction, deleteTransaction, updateTransaction } from "./service.ts";

export const transactionRoutes = [
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/transactions",
    role: "user",
    summary: "List transactions, newest first",
    query: transactionQuerySchema,
    response: transactionPageSchema,
    handle: ({ context, client, query, language }) =>
      listTransactions(context.db, client, query, language),
  }),
  defineRoute({
    method: "post",
    path: "/clients/{clientId}/transactions",
    role: "user",
    summary: "Enter a transaction manually; returns the synced one if the bank already reported it",
    body: newTransactionSchema,
    response: transactionSchema,
    status: 201,
    async handle({ context, client, creationId, body, language }) {
      const id = await createTransaction(context, client, creationId, body);
      return getTransaction(context.db, client, id, language);
    },
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/transactions/{transactionId}",
    role: "user",
    summary: "Get a transaction",
    response: transactionDetailSchema,
    handle: ({ context, client, params, language }) =>
      getTransaction(context.db, client, params.transactionId, language),
  }),
  defineRoute({
    method: "patch",
    path: "/clients/{clientId}/transactions/{transactionId}",
    role: "user",
    summary: "Edit a transaction",
    body: newTransactionSchema.partial(),
    response: transactionSchema,
    async handle({ context, client, params, body, language }) {
      await updateTransaction(context, client, params.transactionId, body);
      return getTransaction(context.db, client, params.transactionId, language);
    },
  }),
  defineRoute({
    method: "delete",
    path: "/clients/{clientId}/transactions/{transactionId}",
    role: "user",
    summary: "Delete a transaction",
    handle: ({ context, client, params }) =>
      deleteTransaction(context, client, params.transactionId),
  }),
  defineRoute({
    method: "get",
    path: "/clients/{clientId}/transaction-export",
    role: "user",
    summary: "Download transactions as CSV",
    query: transactionFilterSchema,
    download: "text/csv",
    handle: ({ context, client, query, language }) =>
      exportTransactions(context.db, client, query, language),
  }),
];
