import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, type TextStyle } from "react-native";
import DateTimePicker from "react-native-ui-datepicker";
import { radius, REDUCED_FONT_SCALE, sizes, typography, type TextVariant } from "@/constants/theme";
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
  const { fontScale } = useWindowDimensions();

  /** The picker takes no `maxFontSizeMultiplier`, so its sizes offset a larger scale. */
  function getTextStyle(variant: TextVariant): TextStyle {
    const { fontFamily, fontSize } = typography[variant];
    return { fontFamily, fontSize: fontSize * Math.min(1, REDUCED_FONT_SCALE / fontScale) };
  }

  const label = { ...getTextStyle("row"), color: colors.onSurface };
  const heading = {
    ...getTextStyle("title"),
    color: colors.onSurface,
    textTransform: "capitalize",
  } as const;
  const selected = { backgroundColor: colors.primary, borderRadius: radius.full };
  const selectedLabel = { color: colors.onPrimary };
  const headerButton = {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  } as const;
  return (
    <DateTimePicker
      mode="single"
      // Without it, the picker resets dayjs's global locale to English.
      locale={t("common.dayjsLocale")}
      weekdaysFormat="short"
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
        weekday_label: {
          ...getTextStyle("caption"),
          color: colors.onSurfaceVariant,
          textTransform: "capitalize",
        },
        disabled_label: { color: colors.outline },
        today: { borderWidth: 1, borderColor: colors.primary, borderRadius: radius.full },
        selected,
        selected_month: selected,
        selected_year: selected,
        selected_label: selectedLabel,
        selected_month_label: selectedLabel,
        selected_year_label: selectedLabel,
        month_selector: headerButton,
        year_selector: headerButton,
        button_prev: headerButton,
        button_next: headerButton,
      }}
    />
  );
}
