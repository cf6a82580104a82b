import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TransactionRow, TransactionSheet } from "@/features/transactions";
import type { Schema } from "@/services/api";
import { Card } from "@/shared/design";
import { useOpenClientSection } from "@/shared/hooks";

interface RecentTransactionsCardProps {
  clientId: string;
  transactions: Schema<"Transaction">[];
}

export function RecentTransactionsCard({
  clientId,
  transactions,
}: RecentTransactionsCardProps): ReactNode {
  const { t } = useTranslation();
  const openClientSection = useOpenClientSection();
  const [openTransaction, setOpenTransaction] = useState<Schema<"Transaction"> | null>(null);
  return (
    <Card
      isList
      title={t("overview.recent")}
      action={{
        label: t("common.seeAll"),
        onPress: () => openClientSection(clientId, "Transactions"),
      }}
    >
      {transactions.map((transaction) => (
        <TransactionRow
          key={transaction.id}
          transaction={transaction}
          onPress={() => setOpenTransaction(transaction)}
        />
      ))}
      {openTransaction && (
        <TransactionSheet
          clientId={clientId}
          transaction={openTransaction}
          onClose={() => setOpenTransaction(null)}
        />
      )}
    </Card>
  );
}
