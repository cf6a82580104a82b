import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Icon, ListRow, SectionLabel } from "@/shared/design";
import { useManagePaymentAccount, usePaymentAccount } from "../hooks/billingQueries";

export function PaymentAccountSettings(): ReactNode {
  const { t } = useTranslation();
  const { data: account } = usePaymentAccount();
  const managePaymentAccount = useManagePaymentAccount();
  const isAvailable = account?.status !== "unavailable";
  return (
    <>
      <SectionLabel>{t("billing.title")}</SectionLabel>
      <Card isList>
        <ListRow
          requiresConnection
          icon="bank-outline"
          title={t("billing.paymentAccount")}
          subtitle={
            account &&
            t(`billing.accountStatuses.${account.status}`, { bankName: account.bankName })
          }
          trailing={isAvailable && <Icon name="open-in-new" size={20} color="onSurfaceVariant" />}
          onPress={isAvailable ? managePaymentAccount : undefined}
        />
      </Card>
    </>
  );
}
