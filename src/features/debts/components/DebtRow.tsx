import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { RecordRowProps } from "@/features/tracking";
import type { Schema } from "@/services/api";
import { Avatar, MoneyText, ProgressRow } from "@/shared/design";
import { useDateFormatter } from "@/shared/hooks";
import { formatDecimal } from "@/shared/utils";

const AVATAR_BY_STATUS = {
  paid_off: { icon: "check", accent: "green" },
  decreasing: { icon: "trending-down", accent: "teal" },
  not_decreasing: { icon: "alert-outline", accent: "amber" },
  unknown: { icon: "cash-clock", accent: "slate" },
} as const;

export function DebtRow({ record: debt, onPress }: RecordRowProps<Schema<"Debt">>): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const captionParts = [
    t("debts.paidPercent", { percent: debt.paidPercent }),
    debt.rate !== null && t("debts.monthlyRate", { rate: formatDecimal(debt.rate) }),
  ];
  const status = t(`debts.status.${debt.status}`, {
    month: debt.payoffMonth && formatDate(debt.payoffMonth, "shortMonth"),
  });
  return (
    <ProgressRow
      leading={<Avatar {...AVATAR_BY_STATUS[debt.status]} />}
      title={debt.creditor}
      figure={<MoneyText cents={debt.balanceCents} />}
      fraction={debt.paidPercent / 100}
      caption={`${captionParts.filter(Boolean).join(" · ")}\n${status}`}
      onPress={onPress}
    />
  );
}
