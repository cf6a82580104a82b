import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { TransactionRow, TransactionSheet } from "@/features/transactions";
import type { Schema } from "@/services/api";
import { Button, HeroCard, Text } from "@/shared/design";
import { useOpenClientSection, useRelativeDates } from "@/shared/hooks";
import { getMonth } from "@/shared/utils";
import type { ClientCardProps } from "./HomeCardProps";

const MAX_ROW_COUNT = 5;

export function TodayExpensesCard({ clientId, home }: ClientCardProps): ReactNode {
  const { today, todayExpenses, todayExpenseCents, lastTransactionDate } = home;
  const { t } = useTranslation();
  const { formatDay } = useRelativeDates();
  const openClientSection = useOpenClientSection();
  const [openTransaction, setOpenTransaction] = useState<Schema<"Transaction"> | null>(null);
  const openTransactions = (): void => openClientSection(clientId, "Transactions", getMonth(today));
  return (
    <HeroCard
      // Cached data can be from an earlier day, which the label then names.
      label={t("home.spent", { day: formatDay(today) })}
      cents={todayExpenseCents}
      onPress={openTransactions}
    >
      {todayExpenses.length === 0 ? (
        <Text color="onSurfaceVariant">
          {t("home.noExpenses", { day: formatDay(lastTransactionDate ?? today) })}
        </Text>
      ) : (
        <View style={styles.rows}>
          {todayExpenses.slice(0, MAX_ROW_COUNT).map((transaction) => (
            <TransactionRow
              key={transaction.id}
              // The row is too narrow for the account beside the category.
              transaction={{ ...transaction, accountName: null }}
              onPress={() => setOpenTransaction(transaction)}
            />
          ))}
          {todayExpenses.length > MAX_ROW_COUNT && (
            <Button variant="text" label={t("common.seeAll")} onPress={openTransactions} />
          )}
        </View>
      )}
      {openTransaction && (
        <TransactionSheet
          clientId={clientId}
          transaction={openTransaction}
          onClose={() => setOpenTransaction(null)}
        />
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
});
