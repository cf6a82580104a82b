import { and, eq, getTableColumns, gt, lt, sql, type SQL } from "drizzle-orm";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { defineQuery, type Query } from "../../db/Query.ts";
import { clients } from "../../db/tables/clients.ts";
import { leads } from "../../db/tables/leads.ts";
import { meetings } from "../../db/tables/meetings.ts";
import { practices } from "../../db/tables/practices.ts";
import type { SessionUser } from "../../http/access.ts";
import { requireRow } from "../../http/errors.ts";
import type { Interval } from "../../utils/intervals.ts";

export type MeetingRecord = typeof meetings.$inferSelect & {
  attendeeName: string;
  attendeeEmail: string;
  /** Null for a lead, and for a client with a pending invite. */
  attendeeUserId: string | null;
  location: string;
};

function selectMeetings(db: Database, condition: SQL | undefined) {
  return db
    .select({
      ...getTableColumns(meetings),
      attendeeName: sql<string>`coalesce(${clients.name}, ${leads.name})`,
      attendeeEmail: sql<string>`coalesce(${clients.email}, ${leads.email})`,
      attendeeUserId: clients.userId,
      location: sql<string>`coalesce(${practices.location}, '')`,
    })
    .from(meetings)
    .leftJoin(clients, eq(clients.id, meetings.clientId))
    .leftJoin(leads, eq(leads.id, meetings.leadId))
    .leftJoin(practices, eq(practices.educatorId, meetings.educatorId))
    .where(condition)
    .orderBy(meetings.start);
}

/** Checks no permission. */
export async function findMeeting(db: Database, id: string): Promise<MeetingRecord | undefined> {
  const [meeting] = await selectMeetings(db, eq(meetings.id, id));
  return meeting;
}

/** Checks no permission. */
export async function requireMeeting(db: Database, id: string): Promise<MeetingRecord> {
  return requireRow(await selectMeetings(db, eq(meetings.id, id)), "meeting");
}

/** Throws `not_found` unless `user` is the meeting's educator or client. */
export async function requireOwnMeeting(
  db: Database,
  user: SessionUser,
  id: string,
): Promise<MeetingRecord> {
  const ownerColumn = user.role === "educator" ? meetings.educatorId : clients.userId;
  return requireRow(
    await selectMeetings(db, and(eq(meetings.id, id), eq(ownerColumn, user.id))),
    "meeting",
  );
}

export function matchEndAfter(instant: Date): SQL {
  return gt(meetings.end, instant);
}

export function listBookedMeetings(
  db: Database,
  educatorId: string,
  condition: SQL | undefined,
): Promise<MeetingRecord[]> {
  return selectMeetings(
    db,
    and(eq(meetings.educatorId, educatorId), eq(meetings.status, "booked"), condition),
  );
}

const queryIntervalRows = defineQuery((db, getPlaceholder) =>
  selectMeetings(
    db,
    and(
      eq(meetings.educatorId, getPlaceholder("educatorId")),
      eq(meetings.status, "booked"),
      gt(meetings.end, getPlaceholder("start")),
      lt(meetings.start, getPlaceholder("end")),
    ),
  ),
);

export function queryMeetingsInInterval(
  educatorId: string,
  { start, end }: Interval,
): Query<MeetingRecord[]> {
  return queryIntervalRows({ educatorId, start, end });
}

/** Includes a meeting in progress. */
export function listUpcomingMeetings(
  { db, clock }: Context,
  client: ClientRecord,
): Promise<MeetingRecord[]> {
  return listBookedMeetings(
    db,
    client.educatorId,
    and(eq(meetings.clientId, client.id), matchEndAfter(clock.getCurrentTime())),
  );
}

/** Includes cancelled meetings, whose events may still exist. */
export async function listUnfinishedMeetingIds(
  { db, clock }: Context,
  educatorId: string,
): Promise<string[]> {
  const rows = await db
    .select({ id: meetings.id })
    .from(meetings)
    .where(and(eq(meetings.educatorId, educatorId), matchEndAfter(clock.getCurrentTime())));
  return rows.map((row) => row.id);
}
