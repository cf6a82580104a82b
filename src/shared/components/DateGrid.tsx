import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import DateTimePicker from "react-native-ui-datepicker";
import { radius, sizes, typography } from "@/constants/theme";
import { Icon } from "../design";
import { useColors } from "../hooks";
import { playSelectionHaptic } from "../utils";

interface DateGridProps {
  date: string | null;
  minDate?: string;
  onChange(date: string): void;
}

export function DateGrid({ date, minDate, onChange }: DateGridProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const label = { ...typography.row, color: colors.onSurface };
  const heading = {
    ...typography.title,
    color: colors.onSurface,
    textTransform: "capitalize",
  } as const;
  const selected = { backgroundColor: colors.primary, borderRadius: radius.full };
  const selectedLabel = { color: colors.onPrimary };
  const arrow = {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  } as const;
  return (
    <DateTimePicker
      mode="single"
      // Without it, the picker resets dayjs's global locale to English.
      locale={t("common.dayjsLocale")}
      date={date}
      minDate={minDate}
      onChange={(selection) => {
        playSelectionHaptic();
        onChange(dayjs(selection.date).format("YYYY-MM-DD"));
      }}
      components={{
        IconPrev: <Icon name="chevron-left" />,
        IconNext: <Icon name="chevron-right" />,
      }}
      styles={{
        day_label: label,
        month_label: label,
        year_label: label,
        month_selector_label: heading,
        year_selector_label: heading,
        weekday_label: { ...typography.caption, color: colors.onSurfaceVariant },
        disabled_label: { color: colors.outline },
        today: { borderWidth: 1, borderColor: colors.primary, borderRadius: radius.full },
        selected,
        selected_month: selected,
        selected_year: selected,
        selected_label: selectedLabel,
        selected_month_label: selectedLabel,
        selected_year_label: selectedLabel,
        button_prev: arrow,
        button_next: arrow,
      }}
    />
  );
}
