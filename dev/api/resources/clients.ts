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

type Client = Schema<"ClientSummary">;

export function createClient(fields: Partial<Client> = {}): Client {
  return {
    id: generateId(),
    name: "Ana Ribeiro",
    email: "ana@example.com",
    phone: "+5511987654321",
    inviteStatus: "pending",
    createdAt: "2026-10-01T12:00:00Z",
    balanceCents: null,
    reviewCount: 0,
    overLimitCount: 0,
    bankStatus: "none",
    lastSyncAt: null,
    lastTransactionDate: null,
    attentionReasons: [],
    needsAttention: false,
    ...fields,
  };
}

export function createClientState(): { clients: Client[] } {
  return { clients: [] };
}

export function createClientHandlers({ clients }: { clients: Client[] }): Handler[] {
  return [
    defineHandler("get", "/clients", ({ query }) => ({
      ...createPage(clients.filter((client) => client.name.includes(query.search ?? ""))),
      counts: { all: clients.length, attention: 0, invited: 0 },
    })),
    defineHandler("post", "/clients", ({ body }) => addRecord(clients, createClient(body))),
    defineHandler("get", "/clients/{clientId}", ({ params }) =>
      findRecord(clients, params.clientId),
    ),
    defineHandler("patch", "/clients/{clientId}", ({ params, body }) =>
      Object.assign(findRecord(clients, params.clientId), body),
    ),
    defineHandler("delete", "/clients/{clientId}", ({ params }) =>
      removeRecord(clients, params.clientId),
    ),
    defineHandler("post", "/clients/{clientId}/invite", () => {}),
  ];
}
