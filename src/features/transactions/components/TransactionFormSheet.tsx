import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EntryFormSheet, type EntryFields } from "@/features/entries";
import type { Schema } from "@/services/api";
import { useSelectedMonth, useToday } from "@/shared/hooks";
import { getMonth, showToast } from "@/shared/utils";
import { useDeleteTransaction, useSaveTransaction } from "../hooks/transactionQueries";

interface TransactionFormSheetProps {
  clientId: string;
  /** The transaction to edit. Without it, the sheet adds one. */
  transaction?: Schema<"Transaction">;
  onClose(): void;
}

export function TransactionFormSheet({
  clientId,
  transaction,
  onClose,
}: TransactionFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [, setMonth] = useSelectedMonth(clientId);
  const saveTransaction = useSaveTransaction(clientId, transaction?.id);
  const deleteTransaction = useDeleteTransaction(clientId);

  async function handleSave(fields: EntryFields): Promise<void> {
    await saveTransaction.mutateAsync(fields);
    if (fields.date !== transaction?.date) setMonth(getMonth(fields.date));
    showToast(t("common.saved"));
  }

  const deletion = transaction && {
    title: t("common.deleteQuestion", { name: transaction.merchantName }),
    message: t("transactions.deleteMessage"),
    confirmLabel: t("transactions.delete"),
    onConfirm: () => deleteTransaction.mutateAsync(transaction.id),
  };
  return (
    <EntryFormSheet
      hasAccountField={!transaction || transaction.source === "manual"}
      clientId={clientId}
      title={t(transaction ? "transactions.edit" : "transactions.add")}
      entry={transaction}
      defaultDate={today}
      deletion={deletion}
      onSave={handleSave}
      onClose={onClose}
    />
  );
}
