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

export const clientSummarySchema = z
  .object({
    ...clientSchema.shape,
    balanceCents: z.int().nullable().describe("This month's balance; null without transactions."),
    reviewCount: z.int(),
    needsAttention: z.boolean(),
  })
  .meta({ id: "ClientSummary" });
export type ClientSummary = z.infer<typeof clientSummarySchema>;

export const clientListQuerySchema = pageQuerySchema.extend({
  search: createOptionalTextSchema(120).optional(),
  filter: z.enum(["all", "attention", "invited"]).default("all"),
  sort: z.enum(["name", "balance", "newest"]).default("name"),
});
export type ClientListQuery = z.infer<typeof clientListQuerySchema>;

export const clientListSchema = createPageSchema(clientSummarySchema).extend({
  counts: z
    .object({ all: z.int(), attention: z.int(), invited: z.int() })
    .describe("Clients per filter, ignoring `search`."),
});
export type ClientList = z.infer<typeof clientListSchema>;
