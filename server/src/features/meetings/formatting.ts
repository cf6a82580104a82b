import type { Language } from "../../locales/languages.ts";
import type { Interval } from "../../utils/intervals.ts";

const OPTIONS_BY_STYLE = {
  day: { weekday: "long", day: "numeric", month: "long" },
  weekday: { weekday: "short" },
  month: { month: "long" },
  time: { hour: "2-digit", minute: "2-digit", hourCycle: "h23" },
  zoneName: { timeZoneName: "long" },
  zoneOffset: { timeZoneName: "shortOffset" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type Style = keyof typeof OPTIONS_BY_STYLE;

/** Creating a formatter costs far more than using it, and a booking page formats hundreds of times. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function getFormatter(style: Style, language: Language, timeZone: string): Intl.DateTimeFormat {
  const key = `${style} ${language} ${timeZone}`;
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat(language, { ...OPTIONS_BY_STYLE[style], timeZone });
  formatters.set(key, formatter);
  return formatter;
}

export function formatInstant(
  instant: Date,
  style: Style,
  language: Language,
  timeZone: string,
): string {
  return getFormatter(style, language, timeZone).format(instant);
}

export function formatDate(date: string, style: Style, language: Language): string {
  return formatInstant(new Date(date), style, language, "UTC");
}

/** Returns, for example, "Brasilia Standard Time (GMT-3)". */
export function formatTimeZone(instant: Date, language: Language, timeZone: string): string {
  const [name, offset] = (["zoneName", "zoneOffset"] as const).map(
    (style) =>
      getFormatter(style, language, timeZone)
        .formatToParts(instant)
        .find((part) => part.type === "timeZoneName")?.value,
  );
  return `${name} (${offset})`;
}

export function describeInterval(
  { start, end }: Interval,
  language: Language,
  timeZone: string,
): { day: string; times: string; timeZone: string } {
  return {
    day: formatInstant(start, "day", language, timeZone),
    times: [start, end]
      .map((instant) => formatInstant(instant, "time", language, timeZone))
      .join("–"),
    timeZone: formatTimeZone(start, language, timeZone),
  };
}
