import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Card, Notice, StateMessage } from "@/shared/design";
import { useOpenClientSection } from "@/shared/hooks";
import type { ClientCardProps } from "./HomeCardProps";

const BANK_REASONS = ["bank_reconnect_required", "bank_error", "stale_data"] as const;

/** Warns that the figures below it may be outdated. */
export function BankNotice({ clientId, home }: ClientCardProps): ReactNode {
  const { t } = useTranslation();
  const openClientSection = useOpenClientSection();
  const reason = BANK_REASONS.find((candidate) => home.attentionReasons.includes(candidate));
  if (!reason) return null;
  return (
    <Notice
      tone="warning"
      icon="bank-outline"
      message={t(`home.bankNotices.${reason}`)}
      onPress={() => openClientSection(clientId, "Banks")}
    />
  );
}

/** Replaces today's expenses until the client has a transaction. */
export function FirstDataCard({ clientId, home }: ClientCardProps): ReactNode {
  const { t } = useTranslation();
  const openClientSection = useOpenClientSection();
  const state = home.bankStatus === "none" ? "noBank" : "awaitingSync";
  return (
    <Card isList>
      <StateMessage
        icon="bank-outline"
        title={t(`home.${state}.title`)}
        description={t(`home.${state}.description`)}
      >
        <Button
          label={t(`home.${state}.action`)}
          onPress={() => openClientSection(clientId, "Banks")}
        />
      </StateMessage>
    </Card>
  );
}
