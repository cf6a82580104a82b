import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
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
  const balance = account.balanceCents !== null && account.balanceDate !== null && (
    <View>
      <MoneyText cents={account.balanceCents} align="right" />
      <Text variant="caption" color="onSurfaceVariant" align="right">
        {t("accounts.balanceDate", { date: formatDate(account.balanceDate, "date") })}
      </Text>
    </View>
  );
  return (
    <ListRow
      leading={<AccountAvatar type={account.type} />}
      title={account.name}
      subtitle={balance ? typeLabel : `${typeLabel} · ${countLabel}`}
      trailing={balance}
      onPress={onPress}
    />
  );
}
