import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormSheet, FormTextField, useSubmittableForm } from "@/shared/forms";
import { showToast } from "@/shared/utils";
import { useEditPlan, type PlanProps } from "../hooks/planQueries";

export function SummaryFormSheet({
  path,
  plan,
  onClose,
}: PlanProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const editPlan = useEditPlan(path);
  const form = useSubmittableForm<{ summary: string }>({
    defaultValues: { summary: plan.summary ?? "" },
    async onSubmit(changes) {
      await editPlan.mutateAsync(changes);
      showToast(t("plans.updated"));
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t("plans.editSummary")} onClose={onClose}>
      <FormTextField form={form} name="summary" kind="multiline" label={t("plans.summary")} />
    </FormSheet>
  );
}
