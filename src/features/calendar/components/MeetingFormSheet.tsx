import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Notice } from "@/shared/design";
import {
  FormChoiceField,
  FormDateField,
  FormSheet,
  useSubmittableForm,
  type SubmittableForm,
} from "@/shared/forms";
import { useCurrentMinute, useToday, useUser } from "@/shared/hooks";
import { getLocalDateTime, showToast } from "@/shared/utils";
import { useCalendarWeek } from "../hooks/calendarQueries";
import { useSaveMeeting } from "../hooks/meetingQueries";
import { getWeekStart } from "../utils/days";
import {
  getDurationMinutes,
  listDurationOptions,
  type Attendee,
  type Interval,
  type Meeting,
} from "../utils/meetings";
import { FormAttendeeField } from "./FormAttendeeField";
import { FormTimeField } from "./FormTimeField";

const DEFAULT_TIME = "09:00";
const DEFAULT_DURATION_MINUTES = 60;

interface MeetingValues {
  attendee: Attendee | null;
  date: string;
  time: string;
  durationMinutes: number;
}

function splitDateTime(dateTime: string): Pick<MeetingValues, "date" | "time"> {
  return { date: dateTime.slice(0, 10), time: dateTime.slice(-5) };
}

function getMeetingValues(meeting: Meeting, timeZone: string): MeetingValues {
  return {
    attendee: null,
    ...splitDateTime(getLocalDateTime(meeting.start, timeZone)),
    durationMinutes: getDurationMinutes(meeting),
  };
}

/** Replaces a start that has passed with the next full hour. */
function getNewValues(
  {
    attendee = null,
    date,
    time = DEFAULT_TIME,
    durationMinutes = DEFAULT_DURATION_MINUTES,
  }: Partial<MeetingValues>,
  now: string,
): MeetingValues {
  const start =
    date && `${date}T${time}` > now
      ? `${date}T${time}`
      : dayjs(now).add(1, "hour").format("YYYY-MM-DDTHH:00");
  return { attendee, ...splitDateTime(start), durationMinutes };
}

/** The server refuses an overlap with a meeting, but lets the educator overrule a busy time. */
function OverlapNotice({
  form,
  meetingId,
}: {
  form: SubmittableForm<MeetingValues>;
  meetingId?: string;
}): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const [date, time, durationMinutes] = useWatch({
    control: form.control,
    name: ["date", "time", "durationMinutes"],
  });
  const { data: week } = useCalendarWeek(getWeekStart(date));
  const localStart = `${date}T${time}`;
  const localEnd = dayjs(localStart).add(durationMinutes, "minute").format("YYYY-MM-DDTHH:mm");
  const hasOverlap = ({ start, end }: Interval): boolean =>
    getLocalDateTime(start, timeZone) < localEnd && getLocalDateTime(end, timeZone) > localStart;

  const otherMeeting = week?.meetings.find(
    (meeting) => meeting.id !== meetingId && hasOverlap(meeting),
  );
  if (otherMeeting)
    return (
      <Notice
        tone="warning"
        message={t("calendar.overlapsMeeting", { name: otherMeeting.attendeeName })}
      />
    );
  return (
    week?.busyTimes?.some(hasOverlap) && (
      <Notice tone="warning" message={t("calendar.overlapsBusyTime")} />
    )
  );
}

interface MeetingFormSheetProps {
  /** The meeting to reschedule. Without it, the sheet creates one from `defaults`. */
  meeting?: Meeting;
  defaults?: Partial<MeetingValues>;
  onSaved?(date: string): void;
  onClose(): void;
}

export function MeetingFormSheet({
  meeting,
  defaults = {},
  onSaved,
  onClose,
}: MeetingFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const now = useCurrentMinute();
  const today = useToday();
  const saveMeeting = useSaveMeeting(meeting?.id);
  const defaultValues = meeting ? getMeetingValues(meeting, timeZone) : getNewValues(defaults, now);
  const form = useSubmittableForm<MeetingValues>({
    defaultValues,
    async onSubmit({ attendee, ...fields }) {
      const { attendeeName } = await saveMeeting.mutateAsync({
        ...fields,
        clientId: attendee?.clientId,
        leadId: attendee?.leadId,
      });
      showToast(t("calendar.saved", { name: attendeeName }));
      onSaved?.(fields.date);
      onClose();
    },
  });
  const durationOptions = listDurationOptions(defaultValues.durationMinutes).map((minutes) => ({
    value: minutes,
    label: t("calendar.minutes", { minutes }),
  }));
  return (
    <FormSheet
      form={form}
      title={t(meeting ? "calendar.reschedule" : "calendar.newMeeting")}
      subtitle={meeting?.attendeeName}
      submitLabel={t("calendar.saveAndNotify")}
      onClose={onClose}
    >
      {!meeting && <FormAttendeeField form={form} name="attendee" label={t("calendar.attendee")} />}
      <FormDateField form={form} name="date" label={t("common.date")} minDate={today} />
      <FormTimeField form={form} name="time" label={t("calendar.time")} />
      <FormChoiceField
        form={form}
        name="durationMinutes"
        label={t("calendar.duration")}
        options={durationOptions}
      />
      <OverlapNotice form={form} meetingId={meeting?.id} />
    </FormSheet>
  );
}
