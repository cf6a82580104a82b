import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Notice } from "@/shared/design";
import { FormSheet, FormTextField, useSubmittableForm } from "@/shared/forms";
import { useUser } from "@/shared/hooks";
import { showToast } from "@/shared/utils";
import { useConnectBank } from "../hooks/connectionQueries";

interface ConnectBankSheetProps {
  clientId: string;
  /** The connection whose consent is renewed. Without it, the sheet adds one. */
  connection?: Schema<"BankConnection">;
  onClose(): void;
}

export function ConnectBankSheet({
  clientId,
  connection,
  onClose,
}: ConnectBankSheetProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useUser();
  const connectBank = useConnectBank(clientId, connection?.id);
  const form = useSubmittableForm<{ taxId: string }>({
    defaultValues: { taxId: "" },
    async onSubmit({ taxId }) {
      const result = await connectBank.mutateAsync(taxId);
      if (result === "failed") return;
      if (result === "connected" || result === "cancelled") showToast(t(`banks.results.${result}`));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={
        connection
          ? t("banks.reconnectTitle", { institution: connection.institution })
          : t("banks.connect")
      }
      submitLabel={t("banks.continue")}
      onClose={onClose}
    >
      {connectBank.data === "failed" ? (
        <Notice tone="negative" message={t("banks.results.failed")} />
      ) : (
        <Notice tone="info" icon="shield-check-outline" message={t(`banks.consentHint.${role}`)} />
      )}
      <FormTextField
        form={form}
        name="taxId"
        kind="cpf"
        label={t("banks.taxId")}
        placeholder="000.000.000-00"
        hint={t("banks.taxIdHint")}
      />
    </FormSheet>
  );
}
