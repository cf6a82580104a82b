import dayjs from "dayjs";
import "dayjs/locale/pt-br";
import { useTranslation } from "react-i18next";
import type { en } from "@/constants/locales/en";
import { capitalizeText } from "../utils/text";

type DateFormat = keyof typeof en.common.dateFormats;

/** Takes a month, a date or a local date and time. For an instant, call `getLocalDateTime` first. */
export type DateFormatter = (value: string, format: DateFormat) => string;

/** Portuguese writes months and weekdays in lower case, except where they start a label. */
const LABEL_FORMATS: DateFormat[] = [
  "monthLabel",
  "shortMonthLabel",
  "monthAxis",
  "monthAndYearAxis",
  "dayHeading",
  "weekdayLabel",
];

export function useDateFormatter(): DateFormatter {
  const { t } = useTranslation();
  return (value, format) => {
    const text = dayjs(value)
      .locale(t("common.dayjsLocale"))
      .format(t(`common.dateFormats.${format}`));
    return LABEL_FORMATS.includes(format) ? capitalizeText(text) : text;
  };
}

/** Returns a function that words a period, or its only date. */
export function usePeriodFormatter(): (
  period: { firstDate: string; lastDate: string },
  format: DateFormat,
) => string {
  const formatDate = useDateFormatter();
  return ({ firstDate, lastDate }, format) =>
    [...new Set([firstDate, lastDate])].map((date) => formatDate(date, format)).join(" – ");
}
