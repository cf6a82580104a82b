import { index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { OPEN_FINANCE_ERROR_CODES } from "../../providers/openFinance/OpenFinanceProvider.ts";
import { column } from "../columns.ts";
import { createClientReference } from "./clients.ts";

export const connectionStatus = pgEnum("connection_status", [
  "active",
  "updating",
  "error",
  "revoked",
]);

export const bankConnections = pgTable(
  "bank_connections",
  {
    id: column.id(),
    clientId: createClientReference().notNull(),
    /** The provider's id of the connection. */
    itemId: text().notNull(),
    institution: text().notNull(),
    status: connectionStatus().notNull(),
    error: text({ enum: OPEN_FINANCE_ERROR_CODES }),
    consentExpiresAt: column.instant(),
    /** When the latest successful sync started. */
    lastSyncAt: column.instant(),
    /** When "Sync now" is allowed again. */
    nextManualSyncAt: column.instant(),
    createdAt: column.instant().notNull(),
  },
  (table) => [index().on(table.clientId)],
);

export type ConnectionRecord = typeof bankConnections.$inferSelect;

/** A visit to the provider's widget. Its callback deletes the row. */
export const connectSessions = pgTable(
  "connect_sessions",
  {
    tokenHash: text().primaryKey(),
    clientId: createClientReference().notNull(),
    /** The connection being renewed. */
    connectionId: uuid().references(() => bankConnections.id, { onDelete: "set null" }),
    providerSessionId: text().notNull(),
    /** The link that returns to the app; null when the widget was opened in a browser tab. */
    appUrl: text(),
    expiresAt: column.instant().notNull(),
  },
  (table) => [index().on(table.clientId)],
);
