import { pgTable, text, unique, uuid } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { createUserReference, users } from "./users.ts";

export const CLIENT_EMAIL_CONSTRAINT = "clients_educator_email_unique";

export const clients = pgTable(
  "clients",
  {
    id: column.id(),
    educatorId: createUserReference().notNull(),
    /** Null while the invite is pending. */
    userId: uuid()
      .unique("clients_user_id_unique")
      .references(() => users.id, { onDelete: "set null" }),
    name: text().notNull(),
    email: text().notNull(),
    /** E.164, or empty. */
    phone: text().notNull(),
    /** When the client agreed to share their data with the educator. */
    consentedAt: column.instant(),
    createdAt: column.instant().notNull(),
  },
  (table) => [unique(CLIENT_EMAIL_CONSTRAINT).on(table.educatorId, table.email)],
);

/** Deleting the client deletes the referencing row. */
export function createClientReference() {
  return uuid().references(() => clients.id, { onDelete: "cascade" });
}

/** One per client, so a new link revokes the previous one. */
export const invites = pgTable("invites", {
  clientId: createClientReference().primaryKey(),
  tokenHash: text().notNull().unique("invites_token_hash_unique"),
  /** The address that received the link. The link is valid only while it is the client's. */
  email: text().notNull(),
  expiresAt: column.instant().notNull(),
});
