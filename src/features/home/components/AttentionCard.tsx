import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ClientRow } from "@/features/clients";
import type { Schema } from "@/services/api";
import { Card } from "@/shared/design";
import { useOpenClientSection, type ClientSection } from "@/shared/hooks";
import { getMonth } from "@/shared/utils";
import { useOpenClientList } from "../hooks/useOpenClientList";
import type { EducatorCardProps } from "./HomeCardProps";

const SECTION_BY_REASON: Record<Schema<"AttentionReason">, ClientSection> = {
  over_limit: "Limits",
  bank_reconnect_required: "Banks",
  bank_error: "Banks",
  stale_data: "Banks",
  review: "Transactions",
};

/** Each row opens the section where its most urgent reason is resolved. */
export function AttentionCard({ home }: EducatorCardProps): ReactNode {
  const { t } = useTranslation();
  const openClientList = useOpenClientList();
  const openClientSection = useOpenClientSection();

  function openClient({ id, attentionReasons: [reason] }: Schema<"ClientSummary">): void {
    const month = reason === "over_limit" ? getMonth(home.today) : undefined;
    openClientSection(id, reason ? SECTION_BY_REASON[reason] : "Overview", month);
  }

  return (
    <Card
      isList
      title={t("home.attention")}
      action={{ label: t("common.seeAll"), onPress: () => openClientList("attention") }}
    >
      {home.attentionClients.map((client) => (
        <ClientRow key={client.id} client={client} onPress={() => openClient(client)} />
      ))}
    </Card>
  );
}
