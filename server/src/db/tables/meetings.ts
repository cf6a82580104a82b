import { sql } from "drizzle-orm";
import { check, index, integer, pgEnum, pgTable, uuid } from "drizzle-orm/pg-core";
import { column } from "../columns.ts";
import { createClientReference } from "./clients.ts";
import { leads } from "./leads.ts";
import { createUserReference, language } from "./users.ts";

/** Defined in the `meeting_overlap` migration, because Drizzle cannot declare an exclusion constraint. */
export const MEETING_OVERLAP_CONSTRAINT = "meetings_no_overlap";

export const meetingStatus = pgEnum("meeting_status", ["booked", "cancelled"]);

export const meetings = pgTable(
  "meetings",
  {
    id: column.id(),
    educatorId: createUserReference().notNull(),
    clientId: createClientReference(),
    leadId: uuid().references(() => leads.id, { onDelete: "cascade" }),
    start: column.instant().notNull(),
    end: column.instant().notNull(),
    status: meetingStatus().notNull().default("booked"),
    /** The language of the attendee's e-mails. */
    language: language().notNull(),
    /** Incremented by each change of time or status. */
    revision: integer().notNull().default(0),
    /** The revision that the linked calendar holds. */
    syncedRevision: integer(),
    /** Null once the reminder is enqueued, and when none is due. */
    reminderAt: column.instant(),
    createdAt: column.instant().notNull(),
  },
  (table) => [
    index().on(table.educatorId, table.end),
    index().on(table.clientId),
    index().on(table.leadId),
    index().on(table.reminderAt),
    check("meetings_one_attendee", sql`num_nonnulls(${table.clientId}, ${table.leadId}) = 1`),
    check("meetings_end_after_start", sql`${table.end} > ${table.start}`),
  ],
);
