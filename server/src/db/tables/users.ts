import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";
import { DEFAULT_LANGUAGE, LANGUAGES } from "../../locales/languages.ts";
import { DEFAULT_TIME_ZONE } from "../../utils/dates.ts";
import { column } from "../columns.ts";

export const userRole = pgEnum("user_role", ["educator", "client"]);
export const language = pgEnum("language", LANGUAGES);

export const users = pgTable(
  "users",
  {
    id: column.id(),
    role: userRole().notNull(),
    name: text().notNull(),
    email: text().notNull().unique(),
    passwordHash: text().notNull(),
    language: language().notNull().default(DEFAULT_LANGUAGE),
    timeZone: text().notNull().default(DEFAULT_TIME_ZONE),
    createdAt: column.instant().notNull(),
  },
  (table) => [check("users_email_lower_case", sql`${table.email} = lower(${table.email})`)],
);

export function createUserReference() {
  return uuid().references(() => users.id, { onDelete: "cascade" });
}

export const sessions = pgTable(
  "sessions",
  {
    id: column.id(),
    userId: createUserReference().notNull(),
    tokenHash: text().notNull().unique("sessions_token_hash_unique"),
    expiresAt: column.instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** Columns and their order are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
