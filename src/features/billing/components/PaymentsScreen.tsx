import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import {
  AmountVisibilityButton,
  PagedList,
  QueryBoundary,
  ScreenLayout,
} from "@/shared/components";
import { Avatar, ListRow, MoneyText, StateMessage, Text } from "@/shared/design";
import { useDateFormatter, useMoneyFormatter, useUser } from "@/shared/hooks";
import { getLocalDate } from "@/shared/utils";
import { usePayments } from "../hooks/billingQueries";

function PaymentRow({ payment }: { payment: Schema<"Payment"> }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const formatDate = useDateFormatter();
  const formatMoney = useMoneyFormatter();
  return (
    <ListRow
      leading={
        payment.clientName ? (
          <Avatar name={payment.clientName} />
        ) : (
          <Avatar icon="account-off-outline" accent="slate" />
        )
      }
      title={payment.clientName ?? t("billing.payments.deletedClient")}
      subtitle={
        payment.isRenewal ? t("billing.payments.renewal") : (payment.description ?? undefined)
      }
      badge={
        payment.refundedCents > 0
          ? {
              tone: "neutral",
              label: t("billing.refundedAmount", { amount: formatMoney(payment.refundedCents) }),
            }
          : undefined
      }
      figure={<MoneyText cents={payment.amountCents} meaning="flow" />}
      figureNote={
        <Text variant="caption" color="onSurfaceVariant">
          {formatDate(getLocalDate(payment.paidAt, timeZone), "date")}
        </Text>
      }
    />
  );
}

export function PaymentsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = usePayments();
  const emptyState = (
    <StateMessage
      icon="cash-check"
      title={t("billing.payments.emptyTitle")}
      description={t("billing.payments.emptyDescription")}
    />
  );
  return (
    <ScreenLayout title={t("billing.payments.title")} actions={<AmountVisibilityButton />}>
      <QueryBoundary query={query}>
        {({ items }) => (
          <PagedList
            query={query}
            items={items}
            getKey={(payment) => payment.id}
            renderRow={(payment) => <PaymentRow payment={payment} />}
            emptyState={emptyState}
          />
        )}
      </QueryBoundary>
    </ScreenLayout>
  );
}
