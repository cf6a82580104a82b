import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { ListRow, MoneyText, Text } from "@/shared/design";
import { useDateFormatter } from "@/shared/hooks";
import { AccountAvatar } from "./AccountAvatar";

interface AccountRowProps {
  account: Schema<"Account">;
  onPress?(): void;
}

export function AccountRow({ account, onPress }: AccountRowProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const typeLabel = t(`accounts.types.${account.type}`);
  const countLabel = t("transactions.count", { count: account.transactionCount });
  const balanceProps = account.balanceCents !== null &&
    account.balanceDate !== null && {
      subtitle: typeLabel,
      figure: <MoneyText cents={account.balanceCents} />,
      figureNote: (
        <Text variant="caption" color="onSurfaceVariant">
          {t("accounts.balanceDate", { date: formatDate(account.balanceDate, "date") })}
        </Text>
      ),
    };
  return (
    <ListRow
      leading={<AccountAvatar type={account.type} />}
      title={account.name}
      subtitle={`${typeLabel} · ${countLabel}`}
      {...balanceProps}
      onPress={onPress}
    />
  );
}
