import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getErrorCode } from "@/services/api";
import { FormChoiceField, FormMonthField, FormSheet, useSubmittableForm } from "@/shared/forms";
import { useSelectedMonth } from "@/shared/hooks";
import { useGeneratePlan, usePlans, type NewPlan } from "../hooks/planQueries";
import { NotEnoughDataSheet } from "./NotEnoughDataSheet";

const LANGUAGE_OPTIONS = [
  { value: "pt-BR", label: "Português" },
  { value: "en", label: "English" },
];

interface GeneratePlanSheetProps {
  clientId: string;
  onClose(): void;
}

interface NewPlanFormProps extends GeneratePlanSheetProps {
  defaultValues: NewPlan;
  onSubmit(fields: NewPlan): Promise<void>;
}

function NewPlanForm({ clientId, onClose, ...formOptions }: NewPlanFormProps): ReactNode {
  const { t } = useTranslation();
  const form = useSubmittableForm<NewPlan>(formOptions);
  const month = useWatch({ control: form.control, name: "month" });
  const monthData = usePlans(clientId).data?.months.find((item) => item.month === month);
  return (
    <FormSheet
      form={form}
      title={t("plans.generateForMonth")}
      submitLabel={t("plans.generate")}
      onClose={onClose}
    >
      <FormMonthField
        form={form}
        name="month"
        label={t("tracking.month")}
        hint={monthData && t("transactions.count", { count: monthData.transactionCount })}
      />
      <FormChoiceField
        form={form}
        name="language"
        label={t("plans.language")}
        options={LANGUAGE_OPTIONS}
        isSegmented
      />
    </FormSheet>
  );
}

/** Starts a plan and opens it, or says what a month without enough data needs. */
export function GeneratePlanSheet(props: GeneratePlanSheetProps): ReactNode {
  const { clientId, onClose } = props;
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const [selectedMonth] = useSelectedMonth(clientId);
  const generatePlan = useGeneratePlan(clientId);
  const [refusedFields, setRefusedFields] = useState<NewPlan | null>(null);

  async function handleSubmit(fields: NewPlan): Promise<void> {
    const plan = await generatePlan.mutateAsync(fields).catch((error: unknown) => {
      if (getErrorCode(error) === "not_enough_data") setRefusedFields(fields);
      throw error;
    });
    onClose();
    navigation.navigate("Plan", { clientId, planId: plan.id });
  }

  if (refusedFields) {
    return (
      <NotEnoughDataSheet
        {...props}
        month={refusedFields.month}
        onChangeMonth={() => setRefusedFields(null)}
      />
    );
  }
  const language = i18n.language === "pt-BR" ? "pt-BR" : "en";
  return (
    <NewPlanForm
      {...props}
      defaultValues={generatePlan.variables ?? { month: selectedMonth, language }}
      onSubmit={handleSubmit}
    />
  );
}
