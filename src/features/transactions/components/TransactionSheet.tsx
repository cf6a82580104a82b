import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BankText, CategorySheet, useAssignCategory } from "@/features/review";
import type { Schema } from "@/services/api";
import { SheetRows } from "@/shared/components";
import { IconButton, MoneyText, SwitchRow, Text } from "@/shared/design";
import { useDateFormatter } from "@/shared/hooks";
import { showToast } from "@/shared/utils";
import { useSimilarCount } from "../hooks/transactionQueries";
import { TransactionFormSheet } from "./TransactionFormSheet";

interface TransactionSheetProps {
  clientId: string;
  transaction: Schema<"Transaction">;
  onClose(): void;
}

export function TransactionSheet({
  clientId,
  transaction,
  onClose,
}: TransactionSheetProps): ReactNode {
  const { id, merchantName, amountCents, category } = transaction;
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const assignCategory = useAssignCategory(clientId);
  const similarCount = useSimilarCount(clientId, id);
  const [savesRule, setSavesRule] = useState(false);
  const [isEditing, setIsEditing] = useState(false);

  async function handleSave(categoryId: string): Promise<void> {
    await assignCategory.mutateAsync({ transactionIds: [id], categoryId, savesRule });
    showToast(t("review.updated", { count: savesRule ? similarCount + 1 : 1 }));
    onClose();
  }

  if (isEditing)
    return <TransactionFormSheet clientId={clientId} transaction={transaction} onClose={onClose} />;
  return (
    <CategorySheet
      clientId={clientId}
      title={merchantName}
      subtitle={[
        formatDate(transaction.date, "date"),
        transaction.accountName,
        t(`transactions.sources.${transaction.source}`),
      ]
        .filter(Boolean)
        .join(" · ")}
      actions={
        <IconButton
          requiresConnection
          icon="pencil-outline"
          label={t("transactions.edit")}
          onPress={() => setIsEditing(true)}
        />
      }
      isInflow={amountCents > 0}
      initialCategoryId={category.key === "uncategorized" ? undefined : category.id}
      summary={
        <>
          <MoneyText variant="hero" cents={amountCents} meaning="flow" />
          {transaction.description !== merchantName && <BankText text={transaction.description} />}
        </>
      }
      onSave={handleSave}
      onClose={onClose}
    >
      {transaction.isCategorizedByModel && (
        <Text color="onSurfaceVariant">{t("transactions.categorizedByModel")}</Text>
      )}
      <SheetRows>
        <SwitchRow
          title={t("review.alwaysUse", { merchantName })}
          subtitle={t("review.ruleEffect", { count: similarCount })}
          isOn={savesRule}
          onChange={setSavesRule}
        />
      </SheetRows>
    </CategorySheet>
  );
}
