import type { Schema } from "@/services/api";
import {
  createPage,
  defineHandler,
  findRecord,
  generateId,
  removeRecord,
  type Handler,
} from "../handler";

type Connection = Schema<"BankConnection">;

export function createConnection(fields: Partial<Connection> = {}): Connection {
  return {
    id: generateId(),
    institution: "Nubank",
    status: "active",
    error: null,
    consentExpiresAt: null,
    lastSyncAt: "2026-10-28T09:00:00Z",
    nextManualSyncAt: null,
    accounts: [],
    ...fields,
  };
}

export function createBankState(): { connections: Connection[] } {
  return { connections: [] };
}

export function createBankHandlers(state: {
  connections: Connection[];
  accounts: Schema<"Account">[];
}): Handler[] {
  const { connections, accounts } = state;
  const itemPath = "/clients/{clientId}/connections/{connectionId}";
  return [
    defineHandler("get", "/clients/{clientId}/connections", () => ({
      ...createPage(connections),
      unlinkedAccounts: accounts.filter((account) => account.connectionId === null),
    })),
    defineHandler("post", "/clients/{clientId}/connect-sessions", () => ({
      url: "https://bank.test/consent",
    })),
    defineHandler("post", `${itemPath}/sync`, ({ params }) =>
      Object.assign(findRecord(connections, params.connectionId), { status: "updating" }),
    ),
    defineHandler("post", `${itemPath}/revocation`, ({ params }) =>
      Object.assign(findRecord(connections, params.connectionId), { status: "revoked" }),
    ),
    defineHandler("delete", itemPath, ({ params }) =>
      removeRecord(connections, params.connectionId),
    ),
  ];
}
