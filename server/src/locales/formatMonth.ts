const OPTIONS_BY_STYLE = {
  monthAndYear: { month: "long", year: "numeric" },
  shortMonthAndYear: { month: "short", year: "numeric" },
  month: { month: "long" },
  shortMonth: { month: "short" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type MonthStyle = keyof typeof OPTIONS_BY_STYLE;

export const MONTH_STYLES = Object.keys(OPTIONS_BY_STYLE) as MonthStyle[];

export function formatMonth(
  month: string,
  language: string | undefined,
  style: MonthStyle,
): string {
  return new Date(`${month}-01`).toLocaleDateString(language, {
    ...OPTIONS_BY_STYLE[style],
    timeZone: "UTC",
  });
}
