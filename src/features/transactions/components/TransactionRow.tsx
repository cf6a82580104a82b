import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CategoryAvatar } from "@/features/categories";
import type { Schema } from "@/services/api";
import { Avatar, ListRow, MoneyText, type ListRowProps } from "@/shared/design";

interface TransactionRowProps extends Pick<ListRowProps, "onPress" | "onLongPress"> {
  transaction: Schema<"Transaction">;
  /** Set while the list is in selection mode. */
  isSelected?: boolean;
}

export function TransactionRow({
  transaction,
  isSelected,
  ...rowProps
}: TransactionRowProps): ReactNode {
  const { t } = useTranslation();
  const { category, needsReview, installmentNumber, installmentCount } = transaction;
  const isTransfer = category.kind === "transfer";
  const origin = installmentCount
    ? t("transactions.installment", { number: installmentNumber, total: installmentCount })
    : transaction.accountName;
  const subtitle = [category.name, isTransfer ? t("transactions.notCounted") : origin]
    .filter(Boolean)
    .join(" · ");
  const selectionProps = isSelected !== undefined && {
    role: "checkbox" as const,
    "aria-checked": isSelected,
    leading: (
      <Avatar
        icon={isSelected ? "checkbox-marked" : "checkbox-blank-outline"}
        accent={isSelected ? "teal" : "slate"}
      />
    ),
  };
  return (
    <ListRow
      isCompact
      leading={<CategoryAvatar category={category} />}
      title={transaction.merchantName}
      subtitle={needsReview ? undefined : subtitle}
      badge={needsReview ? { tone: "warning", label: t("review.badge") } : undefined}
      figure={
        <MoneyText
          cents={transaction.amountCents}
          meaning="flow"
          color={isTransfer ? "onSurfaceVariant" : undefined}
        />
      }
      {...rowProps}
      {...selectionProps}
    />
  );
}
