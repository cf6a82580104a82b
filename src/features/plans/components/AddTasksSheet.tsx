import dayjs from "dayjs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SheetRows } from "@/shared/components";
import { FieldFrame, Icon, ListRow } from "@/shared/design";
import { FormDateField, FormSheet, useFormField, useSubmittableForm } from "@/shared/forms";
import { useAmountMask, useToday } from "@/shared/hooks";
import { playSelectionHaptic, showToast } from "@/shared/utils";
import { useAddPlanTasks, type PlanProps, type PlanTasks } from "../hooks/planQueries";

export function AddTasksSheet({ path, plan, onClose }: PlanProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const maskText = useAmountMask();
  const addTasks = useAddPlanTasks(path);
  const actions = plan.actions.filter((action) => !action.isTask);
  const form = useSubmittableForm<PlanTasks>({
    defaultValues: {
      actionIds: actions.map((action) => action.id),
      dueDate: dayjs(today).add(1, "month").format("YYYY-MM-DD"),
    },
    async onSubmit(fields) {
      const { createdCount } = await addTasks.mutateAsync(fields);
      showToast(t("plans.tasksAdded", { count: createdCount }));
      onClose();
    },
  });
  const {
    value: selectedIds,
    onChange,
    labels,
  } = useFormField<PlanTasks, string[]>({
    form,
    name: "actionIds",
    label: t("plans.actions"),
  });

  function toggleAction(id: string): void {
    playSelectionHaptic();
    onChange(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );
  }

  return (
    <FormSheet
      form={form}
      title={t("plans.addAsTasks")}
      submitLabel={t("plans.addTasks", { count: selectedIds.length })}
      onClose={onClose}
    >
      <FormDateField form={form} name="dueDate" label={t("tasks.dueDate")} minDate={today} />
      <FieldFrame {...labels}>
        <SheetRows>
          {actions.map(({ id, title }) => {
            const isSelected = selectedIds.includes(id);
            return (
              <ListRow
                key={id}
                role="checkbox"
                aria-checked={isSelected}
                leading={
                  <Icon
                    name={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
                    color={isSelected ? "primary" : "outline"}
                  />
                }
                title={maskText(title)}
                onPress={() => toggleAction(id)}
              />
            );
          })}
        </SheetRows>
      </FieldFrame>
    </FormSheet>
  );
}
