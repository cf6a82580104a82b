import { sql } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { MEETING_OVERLAP_CONSTRAINT } from "../../db/tables/meetings.ts";
import { hasOverlap, type Interval } from "../../utils/intervals.ts";
import { notifyAboutMeeting } from "../meetings/notices.ts";
import { queryMeetingsInInterval, type MeetingRecord } from "../meetings/queries.ts";
import { rescheduleMeeting } from "../meetings/service.ts";
import { enqueueEventExport } from "./eventExport.ts";

export interface MeetingMove {
  meeting: MeetingRecord;
  interval: Interval;
}

/** Returns a move that is empty, or that would overlap a meeting once all of `moves` are applied. */
async function findConflictingMove(
  { db }: Context,
  moves: MeetingMove[],
): Promise<MeetingMove | undefined> {
  const movedIds = new Set(moves.map(({ meeting }) => meeting.id));
  for (const move of moves) {
    const { meeting, interval } = move;
    if (interval.end <= interval.start) return move;
    if (moves.some((other) => other !== move && hasOverlap(other.interval, interval))) return move;
    const overlappedMeetings = await queryMeetingsInInterval(meeting.educatorId, interval).run(db);
    if (overlappedMeetings.some(({ id }) => !movedIds.has(id))) return move;
  }
  return undefined;
}

/** Reverts each conflicting move in the linked calendar and applies the others. Call it under the practice lock. */
export async function applyMoves(context: Context, moves: MeetingMove[]): Promise<void> {
  const conflictingMove = await findConflictingMove(context, moves);
  if (conflictingMove) {
    const { meeting } = conflictingMove;
    await enqueueEventExport(context, meeting);
    await notifyAboutMeeting(context, meeting.educatorId, meeting, "meeting_move_reverted");
    return applyMoves(
      context,
      moves.filter((move) => move !== conflictingMove),
    );
  }
  // Two meetings that swap times overlap between the two updates.
  await context.db.execute(
    sql`set constraints ${sql.identifier(MEETING_OVERLAP_CONSTRAINT)} deferred`,
  );
  for (const { meeting, interval } of moves)
    await rescheduleMeeting(context, meeting, interval, "calendar");
}
