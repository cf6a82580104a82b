import { sql } from "drizzle-orm";
import { check, index, pgEnum, pgTable, text, unique } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { createClientReference } from "./clients.ts";
import { createUserReference } from "./users.ts";

export const LEAD_EMAIL_CONSTRAINT = "leads_educator_email_unique";

export const leadStage = pgEnum("lead_stage", [
  "new",
  "contacted",
  "booked",
  "proposal",
  "won",
  "lost",
]);

export const leads = pgTable(
  "leads",
  {
    id: column.id(),
    educatorId: createUserReference().notNull(),
    /** Set by conversion. */
    clientId: createClientReference(),
    name: text().notNull(),
    email: text().notNull(),
    /** E.164, or empty. */
    phone: text().notNull().default(""),
    stage: leadStage().notNull().default("new"),
    source: text().notNull().default("manual"),
    notes: text().notNull().default(""),
    /** When the person agreed, on a public page, to be contacted. */
    consentedAt: column.instant(),
    stageChangedAt: column.instant().notNull(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    unique(LEAD_EMAIL_CONSTRAINT).on(table.educatorId, table.email),
    index().on(table.clientId),
    check("leads_converted_is_won", sql`${table.clientId} is null or ${table.stage} = 'won'`),
  ],
);

export type LeadRecord = typeof leads.$inferSelect;
