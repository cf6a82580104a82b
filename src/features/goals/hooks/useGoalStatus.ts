import { useTranslation } from "react-i18next";
import type { Tone } from "@/constants/theme";
import type { Schema } from "@/services/api";
import { useColors, useDateFormatter } from "@/shared/hooks";

const TONE_BY_STATUS: Record<Schema<"Goal">["status"], Tone> = {
  reached: "positive",
  on_track: "positive",
  behind: "warning",
  overdue: "warning",
  unknown: "neutral",
};

interface GoalStatus {
  /** A few words, such as "On track for Aug 2027". */
  label: string;
  tone: Tone;
  /** The colour value of the goal's progress bar. */
  tint: string;
}

export function useGoalStatus({ status, dueMonth }: Schema<"Goal">): GoalStatus {
  const { t } = useTranslation();
  const colors = useColors();
  const formatDate = useDateFormatter();
  const tone = TONE_BY_STATUS[status];
  return {
    label: t(`goals.status.${status}`, { month: formatDate(dueMonth, "shortMonth") }),
    tone,
    tint: tone === "warning" ? colors.category.amber.chart : colors.primary,
  };
}
