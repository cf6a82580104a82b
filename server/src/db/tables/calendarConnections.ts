import { boolean, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { createUserReference } from "./users.ts";

/** `closing` lasts from unlinking until a job has revoked the token. */
export const calendarConnectionStatus = pgEnum("calendar_connection_status", [
  "linked",
  "relink_required",
  "closing",
]);

export const calendarConnections = pgTable("calendar_connections", {
  /** Not a foreign key: the row outlives a deleted educator until their token is revoked. */
  educatorId: uuid().primaryKey(),
  status: calendarConnectionStatus().notNull(),
  encryptedRefreshToken: text().notNull(),
  /** The position in the provider's list of changes. */
  syncToken: text(),
  lastSyncAt: column.instant().notNull(),
});

export type CalendarConnectionRecord = typeof calendarConnections.$inferSelect;

/** A visit to the provider's consent page. Its callback deletes the row. */
export const calendarAuthorizations = pgTable("calendar_authorizations", {
  educatorId: createUserReference().primaryKey(),
  stateHash: text().notNull().unique("calendar_authorizations_state_hash_unique"),
  encryptedCodeVerifier: text().notNull(),
  /** False when the consent page was opened in a browser tab. */
  returnsToApp: boolean().notNull(),
  expiresAt: column.instant().notNull(),
});
