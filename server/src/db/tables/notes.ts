import { index, pgTable, text } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { createClientReference } from "./clients.ts";

export const notes = pgTable(
  "notes",
  {
    id: column.id(),
    clientId: createClientReference().notNull(),
    text: text().notNull(),
    createdAt: column.instant().notNull(),
    updatedAt: column.instant().notNull(),
  },
  (table) => [index().on(table.clientId, table.createdAt)],
);
