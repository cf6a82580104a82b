import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { FormDateField, FormSheet, FormTextField, useSubmittableForm } from "@/shared/forms";
import { showToast } from "@/shared/utils";
import { useDeleteTask, useSaveTask, type TaskFields } from "../hooks/taskQueries";

interface TaskFormSheetProps {
  clientId: string;
  /** The task to edit. Without it, the sheet adds one. */
  task?: Schema<"Task">;
  onClose(): void;
}

export function TaskFormSheet({ clientId, task, onClose }: TaskFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveTask = useSaveTask(clientId, task?.id);
  const deleteTask = useDeleteTask(clientId);
  const form = useSubmittableForm<TaskFields>({
    defaultValues: {
      title: task?.title ?? "",
      detail: task?.detail ?? "",
      dueDate: task?.dueDate ?? null,
    },
    async onSubmit(fields) {
      await saveTask.mutateAsync(fields);
      showToast(t("tasks.saved"));
      onClose();
    },
  });
  const deletion = task && {
    title: t("tasks.deleteQuestion"),
    message: t("tasks.deleteMessage"),
    confirmLabel: t("tasks.delete"),
    onConfirm: () => deleteTask.mutateAsync(task.id),
  };
  return (
    <FormSheet
      form={form}
      title={t(task ? "tasks.edit" : "tasks.add")}
      deletion={deletion}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="title"
        label={t("tasks.titleField")}
        placeholder={t("tasks.titlePlaceholder")}
        nextField="detail"
      />
      <FormDateField form={form} name="dueDate" label={t("tasks.dueDate")} isOptional />
      <FormTextField
        form={form}
        name="detail"
        kind="multiline"
        label={t("tasks.detail")}
        isOptional
      />
    </FormSheet>
  );
}
