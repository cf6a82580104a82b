import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Checkbox, ListRow } from "@/shared/design";
import { useAmountMask } from "@/shared/hooks";
import { useTaskCompletion } from "../hooks/useTaskCompletion";
import { useTaskSchedule } from "../hooks/useTaskSchedule";

interface TaskRowProps {
  clientId: string;
  task: Schema<"Task">;
  onPress(): void;
}

export function TaskRow({ clientId, task, onPress }: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const maskText = useAmountMask();
  const describeSchedule = useTaskSchedule();
  const { isDone, setDone } = useTaskCompletion(clientId, task);
  const title = maskText(task.title);
  return (
    <ListRow
      leadingControl={
        <Checkbox requiresConnection label={title} isChecked={isDone} onChange={setDone} />
      }
      title={title}
      titleColor={isDone ? "onSurfaceVariant" : "onSurface"}
      subtitle={describeSchedule(task)}
      badge={task.isOverdue ? { tone: "warning", label: t("tasks.overdue") } : undefined}
      onPress={onPress}
    />
  );
}
