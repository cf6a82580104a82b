import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, StateMessage } from "@/shared/design";
import { useManagePaymentAccount } from "../hooks/billingQueries";

export function PaymentAccountPrompt({
  status,
}: {
  status: "unlinked" | "unavailable";
}): ReactNode {
  const { t } = useTranslation();
  const managePaymentAccount = useManagePaymentAccount();
  const isUnlinked = status === "unlinked";
  return (
    <StateMessage
      icon={isUnlinked ? "bank-plus" : "bank-off-outline"}
      tone={isUnlinked ? "info" : "neutral"}
      title={t(`billing.${status}.title`)}
      description={t(`billing.${status}.description`)}
    >
      {isUnlinked && (
        <Button
          requiresConnection
          label={t("billing.unlinked.action")}
          onPress={managePaymentAccount}
        />
      )}
    </StateMessage>
  );
}
