import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RecordFields, RecordFormProps } from "@/features/tracking";
import type { Schema } from "@/services/api";
import {
  FormMoneyField,
  FormMonthField,
  FormSheet,
  FormTextField,
  useSubmittableForm,
} from "@/shared/forms";
import { addMonths } from "@/shared/utils";

const DEFAULT_TERM_MONTHS = 12;

export function GoalFormSheet({
  record: goal,
  entryMonth,
  sheetProps,
  onSave,
}: RecordFormProps<Schema<"Goal">>): ReactNode {
  const { t } = useTranslation();
  const form = useSubmittableForm<RecordFields<"goals">>({
    defaultValues: {
      title: goal?.title ?? "",
      targetCents: goal?.targetCents,
      dueMonth: goal?.dueMonth ?? addMonths(entryMonth, DEFAULT_TERM_MONTHS),
      savedCents: undefined,
    },
    // A cleared money field holds null, which the server refuses for savedCents.
    onSubmit: (values) => onSave({ ...values, savedCents: values.savedCents ?? undefined }),
  });
  return (
    <FormSheet form={form} {...sheetProps}>
      <FormTextField
        form={form}
        name="title"
        label={t("common.name")}
        placeholder={t("goals.titlePlaceholder")}
        nextField="targetCents"
      />
      <FormMoneyField
        form={form}
        name="targetCents"
        label={t("goals.target")}
        nextField={goal ? undefined : "savedCents"}
      />
      <FormMonthField form={form} name="dueMonth" label={t("goals.dueMonth")} />
      {!goal && (
        <FormMoneyField form={form} name="savedCents" label={t("goals.amount")} isOptional />
      )}
    </FormSheet>
  );
}
