import type { TFunction } from "i18next";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { Avatar, ListRow, MoneyText, Text, type BadgeProps } from "@/shared/design";
import { useOpenClientSection } from "@/shared/hooks";

function getStatusBadge(client: Schema<"ClientSummary">, t: TFunction): BadgeProps | undefined {
  if (client.reviewCount > 0)
    return { tone: "warning", label: t("clients.toReview", { count: client.reviewCount }) };
  if (client.inviteStatus === "pending")
    return { tone: "info", label: t("clients.inviteStatus.pending") };
  return undefined;
}

export function ClientRow({ client }: { client: Schema<"ClientSummary"> }): ReactNode {
  const { t } = useTranslation();
  const openClientSection = useOpenClientSection();
  const badge = getStatusBadge(client, t);
  return (
    <ListRow
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={badge ? undefined : t("clients.inviteStatus.active")}
      badge={badge}
      trailing={
        client.balanceCents === null ? (
          <Text color="onSurfaceVariant">{t("clients.noDataYet")}</Text>
        ) : (
          <MoneyText cents={client.balanceCents} meaning="balance" />
        )
      }
      onPress={() => openClientSection(client.id, "Overview")}
    />
  );
}
