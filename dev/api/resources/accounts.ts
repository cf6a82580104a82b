import type { Schema } from "@/services/api";
import {
  addRecord,
  createPage,
  defineHandler,
  findRecord,
  generateId,
  removeRecord,
  type Handler,
} from "../handler";

type Account = Schema<"Account">;

export function createAccount(fields: Partial<Account> = {}): Account {
  return {
    id: generateId(),
    name: "Itaú",
    type: "checking",
    balanceCents: null,
    balanceDate: null,
    connectionId: null,
    transactionCount: 0,
    ...fields,
  };
}

export function createAccountState(): { accounts: Account[] } {
  return { accounts: [] };
}

export function createAccountHandlers({ accounts }: { accounts: Account[] }): Handler[] {
  return [
    defineHandler("get", "/clients/{clientId}/accounts", () => createPage(accounts)),
    defineHandler("post", "/clients/{clientId}/accounts", ({ body }) =>
      addRecord(accounts, createAccount(body)),
    ),
    defineHandler("patch", "/clients/{clientId}/accounts/{accountId}", ({ params, body }) =>
      Object.assign(findRecord(accounts, params.accountId), body),
    ),
    defineHandler("delete", "/clients/{clientId}/accounts/{accountId}", ({ params }) =>
      removeRecord(accounts, params.accountId),
    ),
  ];
}
