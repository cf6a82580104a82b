import { sql } from "drizzle-orm";
import { bigint, boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { PUSH_PLATFORMS } from "../../providers/push/PushSender.ts";
import { column } from "../columns.ts";
import { createClientReference } from "./clients.ts";
import { createUserReference, sessions } from "./users.ts";

export const notifications = pgTable(
  "notifications",
  {
    id: column.id(),
    /** The recipient. */
    userId: createUserReference().notNull(),
    /** The client that the notification is about. */
    clientId: createClientReference(),
    /** The record that a tap opens; its table depends on `content.type`. */
    subjectId: uuid().notNull(),
    content: jsonb().notNull(),
    isRead: boolean().notNull().default(false),
    createdAt: column.instant().notNull(),
    /** Orders the notifications of one instant. */
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.sequence),
    index("notifications_unread_index")
      .on(table.userId)
      .where(sql`not ${table.isRead}`),
    index().on(table.clientId),
    index().on(table.subjectId),
  ],
);

/** A device has one session, so signing out deletes its token. */
export const pushTokens = pgTable("push_tokens", {
  token: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .unique("push_tokens_session_id_unique")
    .references(() => sessions.id, { onDelete: "cascade" }),
  platform: text({ enum: PUSH_PLATFORMS }).notNull(),
});
