import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { ConfirmSheet } from "@/shared/components";
import { IconButton } from "@/shared/design";
import { useDeleteRule, useUpdateRule } from "../hooks/ruleQueries";
import { CategorySheet } from "./CategorySheet";

interface RuleSheetProps {
  clientId: string;
  rule: Schema<"MerchantRule">;
  onClose(): void;
}

export function RuleSheet({ clientId, rule, onClose }: RuleSheetProps): ReactNode {
  const { t } = useTranslation();
  const updateRule = useUpdateRule(clientId, rule.id);
  const deleteRule = useDeleteRule(clientId, rule.id);
  const [isDeleting, setIsDeleting] = useState(false);

  if (isDeleting) {
    return (
      <ConfirmSheet
        title={t("review.rules.deleteQuestion", { name: rule.merchantName })}
        message={t("review.rules.deleteMessage")}
        confirmLabel={t("review.rules.delete")}
        onConfirm={() => deleteRule.mutateAsync().then(onClose)}
        onClose={() => setIsDeleting(false)}
      />
    );
  }
  return (
    <CategorySheet
      clientId={clientId}
      title={rule.merchantName}
      isInflow={rule.isInflow}
      initialCategoryId={rule.category.id}
      actions={
        <IconButton
          requiresConnection
          icon="trash-can-outline"
          label={t("review.rules.delete")}
          onPress={() => setIsDeleting(true)}
        />
      }
      onSave={(categoryId) => updateRule.mutateAsync(categoryId).then(onClose)}
      onClose={onClose}
    />
  );
}
