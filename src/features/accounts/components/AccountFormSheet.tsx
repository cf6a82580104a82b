import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { FormSheet, useSubmittableForm } from "@/shared/forms";
import { showToast } from "@/shared/utils";
import { useDeleteAccount, useSaveAccount, type AccountFields } from "../hooks/accountQueries";
import { AccountFormFields } from "./AccountFormFields";

interface AccountFormSheetProps {
  clientId: string;
  /** The account to edit. Without it, the sheet adds one. */
  account?: Schema<"Account">;
  onClose(): void;
}

export function AccountFormSheet({ clientId, account, onClose }: AccountFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveAccount = useSaveAccount(clientId, account?.id);
  const deleteAccount = useDeleteAccount(clientId);
  const form = useSubmittableForm<AccountFields>({
    defaultValues: { name: account?.name ?? "", type: account?.type ?? "checking" },
    async onSubmit(fields) {
      await saveAccount.mutateAsync(fields);
      showToast(t("common.saved"));
      onClose();
    },
  });
  const deletion = account && {
    title: t("common.deleteQuestion", { name: account.name }),
    message: t("accounts.deleteMessage", { count: account.transactionCount }),
    confirmLabel: t("accounts.delete"),
    onConfirm: () => deleteAccount.mutateAsync(account.id),
  };
  return (
    <FormSheet
      form={form}
      title={t(account ? "accounts.edit" : "accounts.add")}
      deletion={deletion}
      onClose={onClose}
    >
      <AccountFormFields form={form} />
    </FormSheet>
  );
}
