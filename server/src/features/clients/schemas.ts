import { z } from "zod";
import {
  createOptionalTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  nameSchema,
  phoneSchema,
} from "../../http/fields.ts";
import { createPageSchema, pageQuerySchema } from "../../http/pagination.ts";

export const newClientSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  phone: phoneSchema.optional(),
});
export type NewClient = z.infer<typeof newClientSchema>;

export const clientSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    phone: z.string(),
    inviteStatus: z.enum(["pending", "active"]),
    createdAt: instantSchema,
  })
  .meta({ id: "Client" });
export type Client = z.infer<typeof clientSchema>;

/** In order of urgency. */
export const attentionReasonSchema = z
  .enum(["over_limit", "bank_reconnect_required", "bank_error", "stale_data", "review"])
  .meta({ id: "AttentionReason" });
export type AttentionReason = z.infer<typeof attentionReasonSchema>;

export const clientStatusSchema = z.object({
  reviewCount: z.int(),
  overLimitCount: z.int().describe("Limits exceeded this month."),
  bankStatus: z
    .enum(["none", "connected", "error", "reconnect_required"])
    .describe("The worst among the connections that are not revoked."),
  lastSyncAt: instantSchema.nullable().describe("Of the connection that synced least recently."),
  lastTransactionDate: z.iso.date().nullable().describe("Null means no data at all."),
});
export type ClientStatus = z.infer<typeof clientStatusSchema>;

export const clientSummarySchema = z
  .object({
    ...clientSchema.shape,
    balanceCents: z.int().nullable().describe("This month's balance; null without transactions."),
    ...clientStatusSchema.shape,
    attentionReasons: z.array(attentionReasonSchema).describe("Most urgent first."),
    needsAttention: z.boolean(),
  })
  .meta({ id: "ClientSummary" });
export type ClientSummary = z.infer<typeof clientSummarySchema>;

export const clientListQuerySchema = pageQuerySchema.extend({
  search: createOptionalTextSchema(120).optional(),
  filter: z.enum(["all", "attention", "invited"]).default("all"),
  sort: z.enum(["name", "balance", "newest", "urgency"]).default("name"),
});
export type ClientListQuery = z.infer<typeof clientListQuerySchema>;

export const clientListSchema = createPageSchema(clientSummarySchema).extend({
  counts: z
    .object({ all: z.int(), attention: z.int(), invited: z.int() })
    .describe("Clients per filter, ignoring `search`."),
});
export type ClientList = z.infer<typeof clientListSchema>;
