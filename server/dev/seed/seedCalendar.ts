import { randomUUID } from "node:crypto";
import {
  finishAuthorization,
  startAuthorization,
} from "../../src/features/calendarSync/linking.ts";
import { findLeadByEmail } from "../../src/features/leads/queries.ts";
import { createMeeting } from "../../src/features/meetings/service.ts";
import { updatePractice } from "../../src/features/practice/service.ts";
import type { User } from "../../src/features/users/service.ts";
import { addDays, addMilliseconds, DAY_MS, getLocalDate, HOUR_MS } from "../../src/utils/dates.ts";
import { getInstant, type Interval } from "../../src/utils/intervals.ts";
import type { DevContext } from "../devContext.ts";
import { createPastContext } from "./pastContext.ts";
import type { SeededPractice } from "./seededPractice.ts";

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

interface SeedTime {
  /** Working days from today. 0 is today, on a weekend too. */
  dayOffset: number;
  time: string;
}

const MEETINGS: (SeedTime &
  ({ clientKey: keyof SeededPractice["clients"] } | { leadEmail: string }))[] = [
  { dayOffset: -2, time: "10:00", clientKey: "diego" },
  { dayOffset: -1, time: "15:00", leadEmail: "larissa.viana@example.com" },
  { dayOffset: 0, time: "09:00", clientKey: "ana" },
  { dayOffset: 0, time: "14:00", leadEmail: "joao.prado@example.com" },
  { dayOffset: 1, time: "11:00", clientKey: "bruno" },
  { dayOffset: 2, time: "09:00", leadEmail: "vinicius.rocha@example.com" },
  { dayOffset: 2, time: "16:00", clientKey: "gabriela" },
  { dayOffset: 4, time: "10:00", clientKey: "camila" },
  { dayOffset: 6, time: "15:00", clientKey: "felipe" },
  { dayOffset: 10, time: "09:00", clientKey: "ana" },
];

const BUSY_TIMES: (SeedTime & { title: string })[] = [
  { dayOffset: 0, time: "10:00", title: "Dentista" },
  { dayOffset: 1, time: "14:00", title: "Reunião na escola" },
  { dayOffset: 3, time: "11:00", title: "Gravação do podcast" },
  { dayOffset: 7, time: "09:00", title: "Palestra" },
];

function addWorkingDays(date: string, dayCount: number): string {
  if (dayCount === 0) return date;
  const step = Math.sign(dayCount);
  const nextDate = addDays(date, step);
  const isWorkingDay = WORKING_WEEKDAYS.includes(new Date(nextDate).getUTCDay());
  return addWorkingDays(nextDate, isWorkingDay ? dayCount - step : dayCount);
}

async function linkCalendar(context: DevContext, educator: User): Promise<void> {
  const { searchParams } = await context.calendar.answerConsent(
    await startAuthorization(context, educator, false),
    true,
  );
  await finishAuthorization(context, searchParams.get("state") ?? "", searchParams.get("code"));
}

/** Needs the leads of `seedLeads`. */
export async function seedCalendar(
  context: DevContext,
  { educator, clients }: SeededPractice,
): Promise<void> {
  const { id: educatorId, email, timeZone, language } = educator;
  const today = getLocalDate(context.clock.getCurrentTime(), timeZone);

  function getInterval({ dayOffset, time }: SeedTime): Interval {
    const start = getInstant(addWorkingDays(today, dayOffset), time, timeZone);
    return { start, end: addMilliseconds(start, HOUR_MS) };
  }

  await updatePractice(context.db, educatorId, {
    location: "https://meet.example.com/marina",
    ranges: WORKING_WEEKDAYS.flatMap((weekday) => [
      { weekday, start: "09:00", end: "12:00" },
      { weekday, start: "14:00", end: "18:00" },
    ]),
    blockedDates: [addWorkingDays(today, 8), addWorkingDays(today, 9)],
  });
  await linkCalendar(context, educator);
  for (const busyTime of BUSY_TIMES)
    await context.calendar.addBusyTime(email, getInterval(busyTime), busyTime.title);

  const bookingContext = createPastContext(context, 6 * DAY_MS);
  for (const meeting of MEETINGS) {
    const attendee =
      "clientKey" in meeting
        ? { clientId: clients[meeting.clientKey].id }
        : { leadId: (await findLeadByEmail(context.db, educatorId, meeting.leadEmail))?.id };
    await createMeeting(
      bookingContext,
      { ...getInterval(meeting), ...attendee, id: randomUUID(), educatorId, language },
      "educator",
    );
  }
}
