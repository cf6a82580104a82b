import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { QrCode, SheetRows } from "@/shared/components";
import { Badge, Icon, ListRow, MoneyText, Notice, Row, Text } from "@/shared/design";
import { useDateFormatter, useMoneyFormatter, useUser } from "@/shared/hooks";
import { getLocalDate, getLocalDateTime } from "@/shared/utils";
import { getRenewalBadge, getStatusBadge } from "../utils/chargeLabels";

export function ChargeDetails({ charge }: { charge: Schema<"Charge"> }): ReactNode {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const formatDate = useDateFormatter();
  const formatMoney = useMoneyFormatter();
  const isLink = charge.method === "link";
  const qrValue = charge.status === "pending" && (isLink ? charge.paymentUrl : charge.pixCode);
  const expiryTime =
    !isLink && charge.expiresAt !== null && getLocalDateTime(charge.expiresAt, timeZone);
  return (
    <>
      <Row canWrap justify="space-between">
        <MoneyText variant="hero" cents={charge.amountCents} />
        <Badge {...getStatusBadge(charge, t)} />
      </Row>
      {qrValue ? <QrCode value={qrValue} label={t("billing.qrCode")} /> : null}
      {expiryTime !== false && (
        <Row justify="center">
          <Icon name="clock-outline" size={18} color="onSurfaceVariant" />
          <Text color="onSurfaceVariant">
            {t("billing.expires", {
              date: formatDate(expiryTime, "day"),
              time: formatDate(expiryTime, "time"),
            })}
          </Text>
        </Row>
      )}
      {charge.status === "paid" && charge.paidAt !== null && (
        <Notice
          tone="positive"
          message={t("billing.paidOn", {
            date: formatDate(getLocalDate(charge.paidAt, timeZone), "date"),
          })}
        />
      )}
      {charge.refundedCents > 0 && (
        <Notice
          tone="neutral"
          icon="undo-variant"
          message={t("billing.refundedAmount", { amount: formatMoney(charge.refundedCents) })}
        />
      )}
      {charge.nextDueDate !== null && (
        <Notice
          tone="info"
          icon="autorenew"
          message={t("billing.nextPayment", { date: formatDate(charge.nextDueDate, "date") })}
        />
      )}
      {charge.renewals.length > 0 && (
        <SheetRows>
          {charge.renewals.map((renewal, index) => (
            <ListRow
              key={index}
              title={formatDate(renewal.dueDate, "date")}
              trailing={<Badge {...getRenewalBadge(renewal, t)} />}
            />
          ))}
        </SheetRows>
      )}
    </>
  );
}
