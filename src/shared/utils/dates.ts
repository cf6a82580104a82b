import dayjs from "dayjs";

// Dates are YYYY-MM-DD strings and months are YYYY-MM strings. Neither has a time zone.

const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat("en-GB", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
      hourCycle: "h23",
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

/** Returns the wall-clock time of `instant` in `timeZone`, as YYYY-MM-DDTHH:mm. */
export function getLocalDateTime(instant: Date | string | number, timeZone: string): string {
  const [day, month, year, hour, minute] =
    getFormatter(timeZone).format(new Date(instant)).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}T${hour}:${minute}`;
}

export function getLocalDate(instant: Date | string | number, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).slice(0, 10);
}

export function getMonth(date: string): string {
  return date.slice(0, 7);
}

export function addMonths(month: string, monthCount: number): string {
  return dayjs(month).add(monthCount, "month").format("YYYY-MM");
}
