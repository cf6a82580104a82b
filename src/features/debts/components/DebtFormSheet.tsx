import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RecordFields, RecordFormProps } from "@/features/tracking";
import { ApiError, type Schema } from "@/services/api";
import {
  FormMoneyField,
  FormMonthField,
  FormSheet,
  FormTextField,
  useSubmittableForm,
} from "@/shared/forms";
import { parseDecimal } from "@/shared/utils";

type DebtValues = Omit<RecordFields<"debts">, "rate"> & { rate: string };

/** Empty text is no rate. The server takes a number, so unreadable text is refused here. */
function parseRate(text: string): number | null {
  const rate = parseDecimal(text);
  if (rate === null && text.trim() !== "")
    throw new ApiError("validation_failed", "rate must be a decimal number", { rate: "invalid" });
  return rate;
}

export function DebtFormSheet({
  record: debt,
  entryMonth,
  sheetProps,
  onSave,
}: RecordFormProps<Schema<"Debt">>): ReactNode {
  const { t } = useTranslation();
  const form = useSubmittableForm<DebtValues>({
    defaultValues: {
      creditor: debt?.creditor ?? "",
      rate: String(debt?.rate ?? "").replace(".", ","),
      monthlyPaymentCents: debt?.monthlyPaymentCents ?? null,
      ...(!debt && { balanceCents: undefined, month: entryMonth }),
    },
    onSubmit: async (values) => onSave({ ...values, rate: parseRate(values.rate) }),
  });
  return (
    <FormSheet form={form} {...sheetProps}>
      <FormTextField
        form={form}
        name="creditor"
        label={t("debts.creditor")}
        placeholder={t("debts.creditorPlaceholder")}
        nextField={debt ? "rate" : "balanceCents"}
      />
      {!debt && (
        <FormMoneyField
          form={form}
          name="balanceCents"
          label={t("debts.amount")}
          nextField="rate"
        />
      )}
      {!debt && <FormMonthField form={form} name="month" label={t("tracking.asOf")} />}
      <FormTextField
        form={form}
        name="rate"
        kind="decimal"
        label={t("debts.rateField")}
        nextField="monthlyPaymentCents"
        isOptional
      />
      <FormMoneyField
        form={form}
        name="monthlyPaymentCents"
        label={t("debts.monthlyPayment")}
        hint={t("debts.paymentHint")}
        isOptional
      />
    </FormSheet>
  );
}
