import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { getLocalDate, getLocalDateTime } from "../utils/dates";
import { useDateFormatter } from "./useDateFormatter";
import { useToday } from "./useToday";
import { useUser } from "./useUser";

const DAYS_PER_WEEK = 7;

interface RelativeDates {
  /** Returns "today", "yesterday", "tomorrow", a weekday within a week, or else the date. */
  formatDay(date: string): string;
  /** `formatDay` of the instant's date in the educator's time zone. */
  formatInstantDay(instant: string): string;
  /** `formatInstantDay` with the time, as in "today, 06:00". */
  formatInstant(instant: string): string;
}

export function useRelativeDates(): RelativeDates {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const formatDate = useDateFormatter();
  const today = useToday();

  function formatDay(date: string): string {
    const dayOffset = Math.round(dayjs(date).diff(today, "day", true));
    if (dayOffset === 0) return t("common.relativeDays.today");
    if (dayOffset === -1) return t("common.relativeDays.yesterday");
    if (dayOffset === 1) return t("common.relativeDays.tomorrow");
    if (Math.abs(dayOffset) < DAYS_PER_WEEK) return formatDate(date, "weekday");
    return formatDate(date, dayjs(date).isSame(today, "year") ? "day" : "date");
  }

  function formatInstantDay(instant: string): string {
    return formatDay(getLocalDate(instant, timeZone));
  }

  function formatInstant(instant: string): string {
    return `${formatInstantDay(instant)}, ${formatDate(getLocalDateTime(instant, timeZone), "time")}`;
  }

  return { formatDay, formatInstantDay, formatInstant };
}
