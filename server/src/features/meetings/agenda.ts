import { and, eq, gt } from "drizzle-orm";
import type { Context } from "../../context.ts";
import { matchEducatorClients } from "../../db/clientRecords.ts";
import { combineQueries, defineQuery, type Query } from "../../db/Query.ts";
import { clients } from "../../db/tables/clients.ts";
import { plans } from "../../db/tables/plans.ts";
import type { SessionUser } from "../../http/access.ts";
import { addMilliseconds, DAY_MS, getLocalDate } from "../../utils/dates.ts";
import { getDaysInterval, subtractIntervals } from "../../utils/intervals.ts";
import { getConnectionStatus, readBusyTimes } from "../calendarSync/connection.ts";
import { getPractice, serializeAvailability } from "../practice/service.ts";
import { queryMeetingsInInterval } from "./queries.ts";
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
    queryMeetingsInInterval(educator.id, week).run(context.db),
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

const queryRecentPlans = defineQuery((db, getPlaceholder) =>
  db
    .selectDistinct({ clientId: plans.clientId })
    .from(plans)
    .innerJoin(clients, eq(clients.id, plans.clientId))
    .where(
      and(
        matchEducatorClients(getPlaceholder("educatorId")),
        eq(plans.status, "ready"),
        gt(plans.createdAt, getPlaceholder("startTime")),
      ),
    ),
);

export function queryTodayMeetings(
  { clock }: Context,
  { id, timeZone }: SessionUser,
): Query<TodayMeeting[]> {
  const now = clock.getCurrentTime();
  return combineQueries(
    queryMeetingsInInterval(id, getDaysInterval(getLocalDate(now, timeZone), 1, timeZone)),
    queryRecentPlans({ educatorId: id, startTime: addMilliseconds(now, -RECENT_PLAN_AGE_MS) }),
  ).map(([meetings, recentPlans]) =>
    meetings.map((meeting) => ({
      ...meeting,
      hasRecentPlan: recentPlans.some((plan) => plan.clientId === meeting.clientId),
    })),
  );
}
