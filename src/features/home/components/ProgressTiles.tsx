import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, spacing, TONES } from "@/constants/theme";
import { useGoalStatus } from "@/features/goals";
import { useTaskSchedule } from "@/features/tasks";
import type { Schema } from "@/services/api";
import { ProgressBar, Text, Touchable } from "@/shared/design";
import { useAmountMask, useColors, useIsTextLarge, useOpenClientSection } from "@/shared/hooks";
import type { ClientCardProps } from "./HomeCardProps";

interface TileProps {
  label: string;
  figure: string;
  onPress(): void;
  children: ReactNode;
}

function Tile({ label, figure, onPress, children }: TileProps): ReactNode {
  const colors = useColors();
  const flexBasis = useIsTextLarge() ? "100%" : "40%";
  return (
    <Touchable onPress={onPress} style={[styles.tile, { flexBasis, backgroundColor: colors.card }]}>
      <Text color="onSurfaceVariant" numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      <Text variant="sheetTitle">{figure}</Text>
      {children}
    </Touchable>
  );
}

function GoalTile({ goal, onPress }: { goal: Schema<"Goal">; onPress(): void }): ReactNode {
  const maskText = useAmountMask();
  const status = useGoalStatus(goal);
  return (
    <Tile label={maskText(goal.title)} figure={`${goal.progressPercent}%`} onPress={onPress}>
      <ProgressBar fraction={goal.progressPercent / 100} tint={status.tint} />
      <Text variant="caption" color={TONES[status.tone].foreground}>
        {status.label}
      </Text>
    </Tile>
  );
}

/** One tile per goal and one for the open tasks, two to a row unless the text is large. */
export function ProgressTiles({ clientId, home }: ClientCardProps): ReactNode {
  const { t } = useTranslation();
  const maskText = useAmountMask();
  const describeSchedule = useTaskSchedule();
  const openClientSection = useOpenClientSection();
  const [nextTask] = home.nextTasks;
  return (
    <View style={styles.grid}>
      {home.goals.map((goal) => (
        <GoalTile key={goal.id} goal={goal} onPress={() => openClientSection(clientId, "Goals")} />
      ))}
      <Tile
        label={t("home.openTasks")}
        figure={String(home.taskCounts.open)}
        onPress={() => openClientSection(clientId, "Tasks")}
      >
        <Text variant="caption" color="onSurfaceVariant" numberOfLines={3}>
          {nextTask
            ? t("home.nextTask", { title: maskText(nextTask.title) })
            : t("home.noOpenTasks")}
        </Text>
        {nextTask?.dueDate && (
          <Text variant="label" color={nextTask.isOverdue ? "warning" : "onSurfaceVariant"}>
            {describeSchedule(nextTask)}
          </Text>
        )}
      </Tile>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.md },
  // Takes the spare height, so that the figures of neighbouring tiles align.
  label: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.card,
  },
});
