import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { ModalSheet } from "@/shared/components";
import { Button, IconButton, Stack, Text } from "@/shared/design";
import { useAmountMask, useIsEducator } from "@/shared/hooks";
import { playSelectionHaptic } from "@/shared/utils";
import { useTaskCompletion } from "../hooks/useTaskCompletion";
import { useTaskSchedule } from "../hooks/useTaskSchedule";
import { TaskFormSheet } from "./TaskFormSheet";

interface TaskSheetProps {
  clientId: string;
  task: Schema<"Task">;
  onClose(): void;
}

export function TaskSheet({ clientId, task, onClose }: TaskSheetProps): ReactNode {
  const { t } = useTranslation();
  const isEducator = useIsEducator();
  const maskText = useAmountMask();
  const describeSchedule = useTaskSchedule();
  const { setDone } = useTaskCompletion(clientId, task);
  const [isEditing, setIsEditing] = useState(false);

  function toggleDone(): void {
    playSelectionHaptic();
    setDone(!task.done);
    onClose();
  }

  if (isEditing) return <TaskFormSheet clientId={clientId} task={task} onClose={onClose} />;
  const editButton = isEducator && (
    <IconButton
      requiresConnection
      icon="pencil-outline"
      label={t("tasks.edit")}
      onPress={() => setIsEditing(true)}
    />
  );
  const footer = (
    <Button
      requiresConnection
      variant={task.done ? "tonal" : "filled"}
      icon={task.done ? "undo" : "check"}
      label={t(task.done ? "tasks.reopen" : "tasks.complete")}
      onPress={toggleDone}
    />
  );
  return (
    <ModalSheet
      title={t("tasks.task")}
      subtitle={describeSchedule(task)}
      actions={editButton}
      footer={footer}
      onClose={onClose}
    >
      <Stack gap="sm">
        <Text variant="title">{maskText(task.title)}</Text>
        {task.detail !== "" && (
          <Text variant="row" color="onSurfaceVariant">
            {maskText(task.detail)}
          </Text>
        )}
      </Stack>
    </ModalSheet>
  );
}
