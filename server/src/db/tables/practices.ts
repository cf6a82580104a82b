import { integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { createUserReference } from "./users.ts";

/** Wall-clock times (HH:mm) in the educator's time zone. `weekday` 0 is Sunday. */
export interface WeeklyRange {
  weekday: number;
  start: string;
  end: string;
}

/** The settings of an educator's public capture and booking pages. */
export const practices = pgTable("practices", {
  educatorId: createUserReference().primaryKey(),
  /** Identifies the educator in public addresses. */
  slug: text().notNull().unique(),
  /** Empty selects the default text, as it does for `introduction`. */
  headline: text().notNull().default(""),
  introduction: text().notNull().default(""),
  slotMinutes: integer().notNull().default(60),
  /** An address or a video call link; may be empty. */
  location: text().notNull().default(""),
  ranges: jsonb().$type<WeeklyRange[]>().notNull().default([]),
  blockedDates: jsonb().$type<string[]>().notNull().default([]),
});
