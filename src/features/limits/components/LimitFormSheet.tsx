import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Chip, ChipGroup } from "@/shared/design";
import { FormMoneyField, FormSheet, useSubmittableForm } from "@/shared/forms";
import { useMoneyFormatter } from "@/shared/hooks";
import { showToast } from "@/shared/utils";
import { useDeleteLimit, useLimits, useSaveLimit, type LimitFields } from "../hooks/limitQueries";
import { LimitCategoryField } from "./LimitCategoryField";

export interface LimitFormSubject {
  /** The limit to edit. Without it, the sheet adds one. */
  limit?: Schema<"Limit">;
  /** Fills in a new limit. */
  initialSuggestion?: Schema<"LimitSuggestion">;
}

interface LimitFormSheetProps extends LimitFormSubject {
  clientId: string;
  onClose(): void;
}

export function LimitFormSheet({
  clientId,
  limit,
  initialSuggestion,
  onClose,
}: LimitFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  const { data: list } = useLimits(clientId);
  const saveLimit = useSaveLimit(clientId, limit?.id);
  const deleteLimit = useDeleteLimit(clientId);
  const form = useSubmittableForm<LimitFields>({
    defaultValues: {
      categoryId: limit?.categoryId ?? initialSuggestion?.category.id,
      monthlyCents: limit?.monthlyCents ?? initialSuggestion?.suggestedCents,
    },
    async onSubmit(fields) {
      await saveLimit.mutateAsync(fields);
      showToast(t(limit ? "limits.changed" : "common.saved"));
      onClose();
    },
  });
  const { categoryId, monthlyCents } = useWatch({ control: form.control });
  const suggestion = list?.suggestions.find(({ category }) => category.id === categoryId);
  const deletion = limit && {
    title: t("limits.deleteQuestion", { category: limit.category.name }),
    message: t("limits.deleteMessage"),
    confirmLabel: t("limits.delete"),
    onConfirm: () => deleteLimit.mutateAsync(limit.id),
  };

  function fillAmount(cents: number): void {
    form.setValue("monthlyCents", cents, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormSheet
      form={form}
      title={limit ? limit.category.name : t("limits.add")}
      subtitle={limit && t("limits.changeHint")}
      deletion={deletion}
      onClose={onClose}
    >
      {!limit && (
        <LimitCategoryField
          form={form}
          excludedIds={list?.items.map((item) => item.categoryId) ?? []}
        />
      )}
      <FormMoneyField
        form={form}
        name="monthlyCents"
        label={t("limits.monthlyAmount")}
        hint={suggestion && t("limits.average", { amount: formatMoney(suggestion.averageCents) })}
      />
      {suggestion && suggestion.suggestedCents !== monthlyCents && (
        <ChipGroup>
          <Chip
            icon="lightbulb-outline"
            label={t("limits.useSuggestion", { amount: formatMoney(suggestion.suggestedCents) })}
            onPress={() => fillAmount(suggestion.suggestedCents)}
          />
        </ChipGroup>
      )}
    </FormSheet>
  );
}
