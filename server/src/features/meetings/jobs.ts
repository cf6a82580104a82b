import { lte } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import { meetings } from "../../db/tables/meetings.ts";
import { enqueueJob, type Job } from "../../jobs/job.ts";
import { getTranslator } from "../../locales/translator.ts";
import { renderEmail } from "../../website/renderEmail.tsx";
import { getBookingPath, getPractice } from "../practice/service.ts";
import { CALENDAR_FILE_NAME, createCalendarFile } from "./calendarFile.ts";
import { describeInterval } from "./formatting.ts";
import { getMeetingPath } from "./links.ts";
import { findMeeting, type MeetingRecord } from "./queries.ts";

type EmailKind = "booked" | "rescheduled" | "cancelled" | "reminder";

/** Holds nothing that a visitor typed, so the booking page cannot be used to send someone a message. */
async function sendMeetingEmail(
  { db, config, clock, mailer }: Context,
  meeting: MeetingRecord,
  kind: EmailKind,
): Promise<void> {
  const { language, location } = meeting;
  const t = getTranslator(language);
  const practice = await getPractice(db, meeting.educatorId);
  const values = {
    educatorName: practice.educatorName,
    ...describeInterval(meeting, language, practice.timeZone),
  };
  const meetingUrl = config.publicUrl + getMeetingPath(config, meeting.id);
  const isCancelled = kind === "cancelled";

  const paragraphs: string[] = [
    t(`meetings.emails.${kind}.body`, values),
    t("meetings.timeZoneNote", values),
  ];
  if (location && !isCancelled) paragraphs.push(`${t("meetings.location")}: ${location}`);
  const links = isCancelled
    ? [{ label: t("meetings.bookAgain"), url: config.publicUrl + getBookingPath(practice) }]
    : [
        { label: t("meetings.reschedule"), url: `${meetingUrl}/reschedule` },
        { label: t("meetings.cancel"), url: `${meetingUrl}/cancel` },
      ];
  await mailer.sendEmail({
    ...renderEmail(config, {
      to: meeting.attendeeEmail,
      language,
      subject: t(`meetings.emails.${kind}.subject`, values),
      paragraphs,
      links,
      footnote: t("meetings.emails.footnote"),
    }),
    attachments: [
      {
        filename: CALENDAR_FILE_NAME,
        contentType: "text/calendar; charset=utf-8; method=PUBLISH",
        content: createCalendarFile(meeting, practice.educatorName, clock.getCurrentTime()),
      },
    ],
  });
}

function getUpdateKind({ status, revision }: MeetingRecord): EmailKind {
  if (status === "cancelled") return "cancelled";
  return revision === 0 ? "booked" : "rescheduled";
}

/** Describes the meeting as it is when the job runs. */
export const sendMeetingUpdateJob: Job<{ meetingId: string }> = {
  name: "send_meeting_update",
  async run(context, { meetingId }) {
    const meeting = await findMeeting(context.db, meetingId);
    if (meeting) await sendMeetingEmail(context, meeting, getUpdateKind(meeting));
  },
};

export const sendMeetingReminderJob: Job<{ meetingId: string }> = {
  name: "send_meeting_reminder",
  async run(context, { meetingId }) {
    const meeting = await findMeeting(context.db, meetingId);
    if (meeting?.status !== "booked" || meeting.start <= context.clock.getCurrentTime()) return;
    await sendMeetingEmail(context, meeting, "reminder");
  },
};

export const enqueueMeetingRemindersJob: Job = {
  name: "enqueue_meeting_reminders",
  schedule: "*/5 * * * *",
  run: (context) =>
    runInTransaction(context, async ({ db, clock }) => {
      const dueMeetings = await db
        .update(meetings)
        .set({ reminderAt: null })
        .where(lte(meetings.reminderAt, clock.getCurrentTime()))
        .returning({ id: meetings.id });
      for (const { id } of dueMeetings)
        await enqueueJob(db, sendMeetingReminderJob, { meetingId: id });
    }),
};
