import type { ReactNode } from "react";
import { addDays } from "../../../utils/dates.ts";
import { usePage } from "../../../website/PageContext.ts";
import { formatDate, formatInstant, formatTimeZone } from "../../meetings/formatting.ts";
import type { BookingDay } from "../slots.ts";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

interface DayOptionProps {
  day: BookingDay;
  timeZone: string;
  isOpen: boolean;
  checkedStart: unknown;
}

/** The stylesheet shows the times that follow the checked day, so no script is needed. */
function DayOption({
  day: { date, slots },
  timeZone,
  isOpen,
  checkedStart,
}: DayOptionProps): ReactNode {
  const { language } = usePage();
  const dayOfMonth = Number(date.slice(8));
  const [firstSlot] = slots;
  if (!firstSlot)
    return (
      <span className="day" aria-hidden>
        {dayOfMonth}
      </span>
    );
  const dayLabel = formatDate(date, "day", language);
  return (
    <>
      <input
        type="radio"
        name="date"
        id={date}
        value={date}
        aria-label={dayLabel}
        defaultChecked={isOpen}
      />
      <label className="day" htmlFor={date}>
        {dayOfMonth}
      </label>
      <fieldset className="times">
        <legend className="sentence">{dayLabel}</legend>
        {slots.map(({ start }) => {
          const value = start.toISOString();
          return (
            <label key={value}>
              <input
                type="radio"
                name="start"
                value={value}
                defaultChecked={isOpen && value === checkedStart}
              />
              <span>{formatInstant(start, "time", language, timeZone)}</span>
            </label>
          );
        })}
        <small className="muted">{formatTimeZone(firstSlot.start, language, timeZone)}</small>
      </fieldset>
    </>
  );
}

interface SlotPickerProps {
  /** Consecutive days. */
  days: BookingDay[];
  timeZone: string;
  /** The values of a refused form. */
  values?: Record<string, unknown>;
}

/** A month grid with the free times of one day under it. Submits `date` and `start`. */
export function SlotPicker({ days, timeZone, values }: SlotPickerProps): ReactNode {
  const { language } = usePage();
  const [firstDay] = days;
  if (!firstDay) return null;
  const freeDays = days.filter((day) => day.slots.length > 0);
  const openDay = freeDays.find((day) => day.date === values?.date) ?? freeDays[0];
  const firstWeekday = new Date(firstDay.date).getUTCDay();
  const monthNames = new Set(days.map((day) => formatDate(day.date, "month", language)));
  return (
    <fieldset className="slot-picker">
      <legend className="sentence">{[...monthNames].join(" – ")}</legend>
      {WEEKDAYS.map((weekday) => (
        <small key={weekday} className="muted weekday" aria-hidden>
          {formatDate(addDays(firstDay.date, weekday - firstWeekday), "weekday", language).replace(
            ".",
            "",
          )}
        </small>
      ))}
      {WEEKDAYS.slice(0, firstWeekday).map((weekday) => (
        <span key={weekday} />
      ))}
      {days.map((day) => (
        <DayOption
          key={day.date}
          day={day}
          timeZone={timeZone}
          isOpen={day === openDay}
          checkedStart={values?.start}
        />
      ))}
    </fieldset>
  );
}
