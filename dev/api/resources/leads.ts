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
import { createClient } from "./clients";

type Lead = Schema<"Lead">;

interface LeadState {
  leads: Lead[];
  capturePage: Schema<"CapturePage">;
}

export function createLead(fields: Partial<Lead> = {}): Lead {
  return {
    id: generateId(),
    clientId: null,
    name: "João Prado",
    email: "joao@example.com",
    phone: "+5511965432109",
    stage: "new",
    source: "capture_page",
    notes: "",
    consentedAt: null,
    stageChangedAt: "2026-10-26T12:00:00Z",
    createdAt: "2026-10-26T12:00:00Z",
    ...fields,
  };
}

export function createLeadState(): LeadState {
  return {
    leads: [],
    capturePage: {
      url: "https://prumo.test/contact/marina",
      headline: "",
      introduction: "",
      defaultHeadline: "Let's put your finances in order",
      defaultIntroduction: "Leave your contact details.",
    },
  };
}

export function createLeadHandlers({
  leads,
  capturePage,
  clients,
}: LeadState & { clients: Schema<"ClientSummary">[] }): Handler[] {
  return [
    defineHandler("get", "/leads", () => ({ ...createPage(leads), capturePage })),
    defineHandler("post", "/leads", ({ body }) => addRecord(leads, createLead(body))),
    defineHandler("patch", "/leads/{leadId}", ({ params, body }) =>
      Object.assign(findRecord(leads, params.leadId), body),
    ),
    defineHandler("delete", "/leads/{leadId}", ({ params }) => removeRecord(leads, params.leadId)),
    defineHandler("post", "/leads/{leadId}/conversion", ({ params }) => {
      const lead = findRecord(leads, params.leadId);
      const client = addRecord(clients, createClient({ name: lead.name, email: lead.email }));
      return Object.assign(lead, { stage: "won", clientId: client.id });
    }),
    defineHandler("put", "/capture-page", ({ body }) => Object.assign(capturePage, body)),
  ];
}
