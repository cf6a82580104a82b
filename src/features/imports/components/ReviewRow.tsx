import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Checkbox, ListRow, MoneyText } from "@/shared/design";
import { useDateFormatter } from "@/shared/hooks";

interface ReviewRowProps {
  row: Schema<"ImportRow">;
  onToggle(): void;
  onEdit(): void;
}

export function ReviewRow({ row, onToggle, onEdit }: ReviewRowProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const flag = row.duplicateStatus === "possible_duplicate" ? row.duplicateStatus : row.warnings[0];
  const status =
    row.duplicateStatus === "duplicate" ? t("imports.review.alreadySaved") : row.category.name;
  const installment =
    row.installmentCount &&
    t("transactions.installment", { number: row.installmentNumber, total: row.installmentCount });
  return (
    <ListRow
      isCompact
      leadingControl={
        <Checkbox
          requiresConnection
          label={t("imports.review.include", { name: row.merchantName })}
          isChecked={row.isSelected}
          onChange={onToggle}
        />
      }
      title={row.merchantName}
      subtitle={[formatDate(row.date, "day"), !flag && status, installment]
        .filter(Boolean)
        .join(" · ")}
      badge={flag && { tone: "warning", label: t(`imports.review.flags.${flag}`) }}
      figure={
        <MoneyText
          cents={row.amountCents}
          meaning="flow"
          color={row.isSelected ? undefined : "onSurfaceVariant"}
        />
      }
      onPress={onEdit}
    />
  );
}
