import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { Card, Chip, ChipGroup, IconButton, SwitchRow } from "@/shared/design";
import { useDateFormatter, useToday } from "@/shared/hooks";
import { capitalizeText } from "@/shared/utils";
import type { AvailabilityEditor } from "../hooks/useAvailabilityEditor";
import { addDays, getWeekStart } from "../utils/days";
import {
  closeWeekday,
  getDayRanges,
  openWeekday,
  suggestNextRange,
  type WeeklyRange,
} from "../utils/weeklyRanges";
import { RangeFormSheet } from "./RangeFormSheet";

const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

function WeekdayHours({
  weekday,
  availability,
  saveChanges,
}: AvailabilityEditor & { weekday: number }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const day = capitalizeText(formatDate(addDays(getWeekStart(useToday()), weekday), "weekday"));
  const [draft, setDraft] = useState<{ range: WeeklyRange; isNew: boolean } | null>(null);
  const dayRanges = getDayRanges(availability.ranges, weekday);
  const lastRange = dayRanges.at(-1);

  function setOpen(isOpen: boolean): void {
    if (isOpen) saveChanges({ ranges: openWeekday(availability.ranges, weekday) });
    else
      saveChanges(
        { ranges: closeWeekday(availability.ranges, weekday) },
        t("availability.dayClosed", { day }),
      );
  }

  return (
    <View role="group" aria-label={day}>
      <SwitchRow requiresConnection title={day} isOn={lastRange !== undefined} onChange={setOpen} />
      {lastRange && (
        <View style={styles.ranges}>
          <View style={styles.chips}>
            <ChipGroup>
              {dayRanges.map((range) => (
                <Chip
                  key={range.start}
                  isTonal
                  requiresConnection
                  label={`${range.start}–${range.end}`}
                  onPress={() => setDraft({ range, isNew: false })}
                />
              ))}
            </ChipGroup>
          </View>
          <IconButton
            requiresConnection
            icon="plus"
            color="primary"
            label={t("availability.addRange", { day })}
            onPress={() => setDraft({ range: suggestNextRange(lastRange), isNew: true })}
          />
        </View>
      )}
      {draft && (
        <RangeFormSheet
          {...draft}
          title={day}
          availability={availability}
          onClose={() => setDraft(null)}
        />
      )}
    </View>
  );
}

export function WeeklyHoursCard(editor: AvailabilityEditor): ReactNode {
  const { t } = useTranslation();
  return (
    <Card isList title={t("availability.weeklyHours")}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => (
        <WeekdayHours key={weekday} weekday={weekday} {...editor} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  ranges: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  chips: { flex: 1 },
});
