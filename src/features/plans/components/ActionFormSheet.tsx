import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ApiError, type Schema } from "@/services/api";
import { FormChoiceField, FormSheet, FormTextField, useSubmittableForm } from "@/shared/forms";
import { showToast } from "@/shared/utils";
import { useEditPlan, type PlanProps } from "../hooks/planQueries";

const MIN_ACTION_COUNT = 3;

interface ActionValues {
  title: string;
  detail: string;
  index: number;
}

interface ActionFormSheetProps extends PlanProps {
  /** The action to edit. Without it, the sheet adds one. */
  action?: Schema<"PlanAction">;
  onClose(): void;
}

/** The server reports a field as "actions.2.title", which this form names "title". */
function throwWithFormFieldNames(error: unknown): never {
  if (!(error instanceof ApiError)) throw error;
  const fieldErrors = Object.entries(error.fieldErrors).map(([name, code]) => [
    name.replace(/^actions\.\d+\./, ""),
    code,
  ]);
  throw new ApiError(error.code, error.message, Object.fromEntries(fieldErrors));
}

export function ActionFormSheet({ path, plan, action, onClose }: ActionFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const editPlan = useEditPlan(path);
  const otherActions = plan.actions
    .filter(({ id }) => id !== action?.id)
    .map(({ id, title, detail }) => ({ id, title, detail }));
  const form = useSubmittableForm<ActionValues>({
    defaultValues: {
      title: action?.title ?? "",
      detail: action?.detail ?? "",
      index: action ? plan.actions.findIndex(({ id }) => id === action.id) : plan.actions.length,
    },
    async onSubmit({ index, ...text }) {
      const actions = [
        ...otherActions.slice(0, index),
        { id: action?.id, ...text },
        ...otherActions.slice(index),
      ];
      await editPlan.mutateAsync({ actions }).catch(throwWithFormFieldNames);
      showToast(t("plans.updated"));
      onClose();
    },
  });
  const deletion = {
    title: t("plans.deleteActionQuestion"),
    message: t("plans.deleteActionMessage"),
    confirmLabel: t("plans.deleteAction"),
    onConfirm: () => editPlan.mutateAsync({ actions: otherActions }),
  };
  const indexOptions = Array.from({ length: otherActions.length + 1 }, (_, index) => ({
    value: index,
    label: String(index + 1),
  }));
  return (
    <FormSheet
      form={form}
      title={t(action ? "plans.editAction" : "plans.addAction")}
      deletion={action && plan.actions.length > MIN_ACTION_COUNT ? deletion : undefined}
      onClose={onClose}
    >
      <FormChoiceField
        form={form}
        name="index"
        label={t("plans.position")}
        options={indexOptions}
        isSegmented
      />
      <FormTextField form={form} name="title" label={t("tasks.titleField")} nextField="detail" />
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
