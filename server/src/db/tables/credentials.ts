import { index, pgEnum, pgTable, text, unique } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { createUserReference, language } from "./users.ts";

/** Lets a phone start a session after a fingerprint check. */
export const deviceTokens = pgTable(
  "device_tokens",
  {
    tokenHash: text().primaryKey(),
    userId: createUserReference().notNull(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const passwordLinkPurpose = pgEnum("password_link_purpose", ["sign_up", "password_reset"]);

/** A link on which a password is set. One per address and purpose, so a new one revokes the last. */
export const passwordLinks = pgTable(
  "password_links",
  {
    id: column.id(),
    purpose: passwordLinkPurpose().notNull(),
    email: text().notNull(),
    /** The name typed at sign-up; empty for a reset. */
    name: text().notNull(),
    language: language().notNull(),
    /** The account that had the address when the link was requested. */
    userId: createUserReference(),
    /** Null until the e-mail is sent. */
    tokenHash: text().unique("password_links_token_hash_unique"),
    expiresAt: column.instant().notNull(),
  },
  (table) => [unique("password_links_email_unique").on(table.email, table.purpose)],
);

export type PasswordLink = typeof passwordLinks.$inferSelect;
