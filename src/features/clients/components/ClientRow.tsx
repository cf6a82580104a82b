import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Avatar, ListRow, MoneyText, Text, type BadgeProps } from "@/shared/design";
import { useRelativeDates } from "@/shared/hooks";

interface ClientRowProps {
  client: Schema<"ClientSummary">;
  onPress(): void;
}

/** The most urgent reason for attention, or else a pending invite. */
function getStatusBadge(client: Schema<"ClientSummary">, t: TFunction): BadgeProps | undefined {
  const [reason] = client.attentionReasons;
  if (reason === "over_limit")
    return { tone: "negative", label: t("clients.limitsOver", { count: client.overLimitCount }) };
  if (reason === "review")
    return { tone: "warning", label: t("clients.toReview", { count: client.reviewCount }) };
  if (reason) return { tone: "warning", label: t(`clients.bankProblems.${reason}`) };
  if (client.inviteStatus === "pending")
    return { tone: "info", label: t("clients.inviteStatus.pending") };
  return undefined;
}

export function ClientRow({ client, onPress }: ClientRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstantDay } = useRelativeDates();
  const badge = getStatusBadge(client, t);
  const syncStatus = client.lastSyncAt
    ? t("banks.lastSync", { time: formatInstantDay(client.lastSyncAt) })
    : t("clients.inviteStatus.active");
  return (
    <ListRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={badge ? undefined : syncStatus}
      badge={badge}
      figure={
        client.balanceCents === null ? (
          <Text color="onSurfaceVariant">{t("clients.noDataYet")}</Text>
        ) : (
          <MoneyText cents={client.balanceCents} meaning="balance" />
        )
      }
      onPress={onPress}
    />
  );
}
