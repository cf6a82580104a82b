import { and, eq, gt, inArray } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { plans } from "../../db/tables/plans.ts";
import type { SessionUser } from "../../http/access.ts";
import { addMilliseconds, DAY_MS, getLocalDate } from "../../utils/dates.ts";
import { getDaysInterval, subtractIntervals } from "../../utils/intervals.ts";
import { getConnectionStatus, readBusyTimes } from "../calendarSync/connection.ts";
import { getPractice, serializeAvailability } from "../practice/service.ts";
import { listMeetingsInInterval } from "./queries.ts";
import type { CalendarWeek, TodayMeeting } from "./schemas.ts";

const WEEK_DAY_COUNT = 7;
const RECENT_PLAN_AGE_MS = 14 * DAY_MS;

export async function getCalendarWeek(
  context: Context,
  educator: SessionUser,
  startDate: string,
): Promise<CalendarWeek> {
  const week = getDaysInterval(startDate, WEEK_DAY_COUNT, educator.timeZone);
  const [meetings, busyTimes, practice] = await Promise.all([
    listMeetingsInInterval(context.db, educator.id, week),
    readBusyTimes(context, educator.id, week),
    getPractice(context.db, educator.id),
  ]);
  return {
    meetings,
    // The provider's busy times include the events of these meetings.
    busyTimes: busyTimes && subtractIntervals(busyTimes, meetings),
    // Read last, because `readBusyTimes` can change the status.
    connection: await getConnectionStatus(context, educator.id),
    availability: serializeAvailability(context.config, practice),
  };
}

export async function listTodayMeetings(
  { db, clock }: Context,
  { id, timeZone }: SessionUser,
): Promise<TodayMeeting[]> {
  const now = clock.getCurrentTime();
  const meetings = await listMeetingsInInterval(
    db,
    id,
    getDaysInterval(getLocalDate(now, timeZone), 1, timeZone),
  );
  if (meetings.length === 0) return [];
  const clientIds = meetings.flatMap((meeting) => meeting.clientId ?? []);
  const recentPlans = await db
    .select({ clientId: plans.clientId })
    .from(plans)
    .where(
      and(
        inArray(plans.clientId, clientIds),
        eq(plans.status, "ready"),
        gt(plans.createdAt, addMilliseconds(now, -RECENT_PLAN_AGE_MS)),
      ),
    );
  return meetings.map((meeting) => ({
    ...meeting,
    hasRecentPlan: recentPlans.some((plan) => plan.clientId === meeting.clientId),
  }));
}
