import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import {
  FormChoiceField,
  FormMoneyField,
  FormSheet,
  FormTextField,
  useSubmittableForm,
} from "@/shared/forms";
import { useCreateCharge } from "../hooks/billingQueries";

const METHODS = ["pix", "link", "subscription"] as const;
const INTERVALS = ["monthly", "quarterly"] as const;

interface ChargeValues {
  method: (typeof METHODS)[number];
  amountCents: number;
  description: string;
  interval: (typeof INTERVALS)[number];
  cpf: string;
}

interface ChargeFormSheetProps {
  client: Schema<"ClientSummary">;
  supportsSubscriptions: boolean;
  onCreated(charge: Schema<"Charge">): void;
  onClose(): void;
}

export function ChargeFormSheet({
  client,
  supportsSubscriptions,
  onCreated,
  onClose,
}: ChargeFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const createCharge = useCreateCharge();
  const form = useSubmittableForm<ChargeValues>({
    defaultValues: { method: "pix", description: "", interval: "monthly", cpf: "" },
    async onSubmit({ method, interval, cpf, ...fields }) {
      const terms = method === "subscription" ? { method, interval, cpf } : { method };
      onCreated(await createCharge.mutateAsync({ ...fields, ...terms, clientId: client.id }));
    },
  });
  const method = useWatch({ control: form.control, name: "method" });
  const isSubscription = method === "subscription";
  const methodHint = t(
    isSubscription && !supportsSubscriptions
      ? "billing.subscriptionsNeedAccount"
      : `billing.methodHints.${method}`,
  );
  return (
    <FormSheet
      form={form}
      title={t("billing.newCharge")}
      subtitle={client.name}
      submitLabel={t("billing.create")}
      onClose={onClose}
    >
      <FormChoiceField
        form={form}
        name="method"
        label={t("billing.method")}
        hint={methodHint}
        isSegmented
        options={METHODS.map((value) => ({ value, label: t(`billing.methods.${value}`) }))}
      />
      <FormMoneyField
        form={form}
        name="amountCents"
        label={t("common.amount")}
        nextField="description"
      />
      <FormTextField
        form={form}
        name="description"
        label={t("common.description")}
        nextField={isSubscription ? "cpf" : undefined}
      />
      {isSubscription && (
        <>
          <FormChoiceField
            form={form}
            name="interval"
            label={t("billing.interval")}
            isSegmented
            options={INTERVALS.map((value) => ({ value, label: t(`billing.intervals.${value}`) }))}
          />
          <FormTextField
            form={form}
            name="cpf"
            kind="cpf"
            label={t("billing.cpf")}
            hint={t("billing.cpfHint")}
          />
        </>
      )}
    </FormSheet>
  );
}
