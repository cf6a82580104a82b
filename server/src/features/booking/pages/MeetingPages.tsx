import type { ReactNode } from "react";
import { Form } from "../../../website/components/Form.tsx";
import { usePage } from "../../../website/PageContext.ts";
import { describeInterval } from "../../meetings/formatting.ts";
import type { MeetingRecord } from "../../meetings/queries.ts";
import { PracticePage } from "../../practice/pages/PracticePage.tsx";
import { getBookingPath, type Practice } from "../../practice/service.ts";
import { SlotChoiceForm, type SlotChoiceProps } from "./SlotChoiceForm.tsx";

// These pages name no attendee: whoever books with a client's e-mail must not learn that it is one.

export interface MeetingPageProps {
  practice: Practice;
  meeting: MeetingRecord;
  /** The path of the meeting's own page. */
  path: string;
  isChangeable: boolean;
}

function MeetingSummary({ practice, meeting }: MeetingPageProps): ReactNode {
  const { t, language } = usePage();
  const { day, times, timeZone } = describeInterval(meeting, language, practice.timeZone);
  const { location, status } = meeting;
  return (
    <div className={`meeting ${status}`}>
      <p className="sentence">{day}</p>
      <p className="meeting-times">{times}</p>
      <small>{timeZone}</small>
      {location && status === "booked" && (
        <small>
          {t("meetings.location")}:{" "}
          {/^https:\/\/\S+$/i.test(location) ? <a href={location}>{location}</a> : location}
        </small>
      )}
    </div>
  );
}

export function MeetingPage(props: MeetingPageProps): ReactNode {
  const { practice, meeting, path, isChangeable } = props;
  const { t } = usePage();
  if (!isChangeable) {
    return (
      <PracticePage
        practice={practice}
        title={t(
          meeting.status === "cancelled" ? "meetings.cancelledTitle" : "meetings.startedTitle",
        )}
      >
        <MeetingSummary {...props} />
        <a className="button" href={getBookingPath(practice)}>
          {t("meetings.bookAgain")}
        </a>
      </PracticePage>
    );
  }
  return (
    <PracticePage
      practice={practice}
      title={t("meetings.bookedTitle")}
      description={t("meetings.bookedDescription")}
    >
      <MeetingSummary {...props} />
      <a className="button" href={`${path}/calendar-file`}>
        {t("meetings.addToCalendar")}
      </a>
      <a className="button tonal" href={`${path}/reschedule`}>
        {t("meetings.reschedule")}
      </a>
      <a className="button text" href={`${path}/cancel`}>
        {t("meetings.cancel")}
      </a>
    </PracticePage>
  );
}

function MeetingChangePage({
  title,
  children,
  ...props
}: MeetingPageProps & { title: string; children: ReactNode }): ReactNode {
  const { t } = usePage();
  return (
    <PracticePage practice={props.practice} title={title}>
      <MeetingSummary {...props} />
      {children}
      <a className="button text" href={props.path}>
        {t("meetings.keep")}
      </a>
    </PracticePage>
  );
}

export function CancelPage(props: MeetingPageProps): ReactNode {
  const { t } = usePage();
  return (
    <MeetingChangePage {...props} title={t("meetings.cancelQuestion")}>
      <Form submitLabel={t("meetings.cancel")} submitVariant="danger" />
    </MeetingChangePage>
  );
}

export function ReschedulePage({
  days,
  state,
  ...props
}: MeetingPageProps & SlotChoiceProps): ReactNode {
  const { t } = usePage();
  return (
    <MeetingChangePage {...props} title={t("meetings.rescheduleTitle")}>
      <SlotChoiceForm
        practice={props.practice}
        days={days}
        state={state}
        submitLabel={t("meetings.confirmNewTime")}
      />
    </MeetingChangePage>
  );
}
