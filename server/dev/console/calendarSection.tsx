import { eq, ne } from "drizzle-orm";
import type { ReactNode } from "react";
import { calendarConnections } from "../../src/db/tables/calendarConnections.ts";
import { users } from "../../src/db/tables/users.ts";
import { formatInstant } from "../../src/features/meetings/formatting.ts";
import type { User } from "../../src/features/users/service.ts";
import { addMilliseconds, DAY_MS, getLocalDate } from "../../src/utils/dates.ts";
import type { DevContext } from "../devContext.ts";
import { addCalendarActionRoutes } from "./calendarActions.ts";
import type { ConsoleSection } from "./ConsolePage.tsx";
import { addGoogleConsentRoutes } from "./googleConsentPage.tsx";

function TimeInputs({ instant, timeZone }: { instant: Date; timeZone: string }): ReactNode {
  return (
    <>
      <input
        required
        type="date"
        name="date"
        aria-label="Date"
        defaultValue={getLocalDate(instant, timeZone)}
      />
      <input
        required
        type="time"
        name="time"
        aria-label="Time"
        defaultValue={formatInstant(instant, "time", "en", timeZone)}
      />
    </>
  );
}

async function renderCalendar(
  { calendar, clock }: DevContext,
  { name, email, timeZone }: User,
  status: string,
): Promise<ReactNode> {
  const now = clock.getCurrentTime();
  const events = (await calendar.listEvents(email)).filter((event) => event.end > now);
  const path = `/dev/calendars/${encodeURIComponent(email)}`;
  return (
    <details key={email}>
      <summary>
        <strong>{name}</strong> <span className="muted">({status})</span>
      </summary>
      <form method="post">
        <p>
          <TimeInputs instant={addMilliseconds(now, DAY_MS)} timeZone={timeZone} />
          <button formAction={`${path}/add-busy-time`}>Add a busy hour</button>
          <br />
          <button formAction={`${path}/revoke-access`}>Revoke access</button>
          <button formAction={`${path}/go-offline`}>Go offline</button>
          <button formAction={`${path}/recover`}>Recover</button>
        </p>
      </form>
      {events.map((event) => (
        <form key={event.id} method="post">
          <p>
            {event.title}
            <br />
            <input type="hidden" name="eventId" value={event.id} />
            <TimeInputs instant={event.start} timeZone={timeZone} />
            <button formAction={`${path}/move-event`}>Move</button>
            <button formAction={`${path}/delete-event`}>Delete</button>
          </p>
        </form>
      ))}
    </details>
  );
}

export const calendarSection: ConsoleSection = {
  title: "Google Calendar",
  async renderContent(context) {
    const rows = await context.db
      .select({ educator: users, status: calendarConnections.status })
      .from(calendarConnections)
      .innerJoin(users, eq(users.id, calendarConnections.educatorId))
      .where(ne(calendarConnections.status, "closing"))
      .orderBy(users.name);
    return (
      <>
        <p className="muted">
          A calendar appears here once it is linked in Settings. Each button changes it and then
          syncs it.
        </p>
        {await Promise.all(
          rows.map(({ educator, status }) => renderCalendar(context, educator, status)),
        )}
      </>
    );
  },
  addRoutes(router, context) {
    addGoogleConsentRoutes(router, context);
    addCalendarActionRoutes(router, context);
  },
};
