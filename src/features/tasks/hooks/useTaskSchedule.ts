import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { useRelativeDates } from "@/shared/hooks";

/** Returns the function that says when a task is due or was completed. */
export function useTaskSchedule(): (task: Schema<"Task">) => string {
  const { t } = useTranslation();
  const { formatDay, formatInstantDay } = useRelativeDates();
  return ({ completedAt, dueDate, isOverdue }) => {
    if (completedAt) return t("tasks.doneOn", { day: formatInstantDay(completedAt) });
    if (!dueDate) return t("tasks.noDueDate");
    return t(isOverdue ? "tasks.wasDue" : "tasks.due", { day: formatDay(dueDate) });
  };
}
