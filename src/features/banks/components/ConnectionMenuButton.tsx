import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, MenuSheet } from "@/shared/components";
import { IconButton } from "@/shared/design";
import { useRelativeDates } from "@/shared/hooks";
import { showToast } from "@/shared/utils";
import {
  useCanConnectBanks,
  useDeleteConnection,
  useRevokeConnection,
} from "../hooks/connectionQueries";
import type { ConnectionProps } from "./ConnectionProps";

/** Renews or revokes a consent, and removes a connection whose consent is revoked. */
export function ConnectionMenuButton({
  clientId,
  connection,
  onReconnect,
}: ConnectionProps): ReactNode {
  const { id: connectionId, institution, status, consentExpiresAt } = connection;
  const { t } = useTranslation();
  const { formatInstantDay } = useRelativeDates();
  const canConnect = useCanConnectBanks();
  const revokeConnection = useRevokeConnection({ clientId, connectionId });
  const deleteConnection = useDeleteConnection({ clientId, connectionId });
  const [openSheet, setOpenSheet] = useState<"menu" | "confirmation" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const removal = status === "revoked" ? "remove" : "revoke";

  async function handleConfirm(): Promise<void> {
    await (removal === "remove" ? deleteConnection : revokeConnection).mutateAsync();
    showToast(t(`banks.${removal}.result`, { institution }));
    closeSheet();
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={t("common.optionsFor", { name: institution })}
        onPress={() => setOpenSheet("menu")}
      />
      {openSheet === "menu" && (
        <MenuSheet
          title={institution}
          subtitle={
            status === "active" && consentExpiresAt
              ? t("banks.consentExpiry", { day: formatInstantDay(consentExpiresAt) })
              : undefined
          }
          onClose={closeSheet}
          items={[
            canConnect && {
              icon: "shield-refresh-outline",
              title: t("banks.renewConsent"),
              requiresConnection: true,
              onPress: onReconnect,
            },
            {
              icon: removal === "remove" ? "trash-can-outline" : "link-variant-off",
              title: t(`banks.${removal}.action`),
              titleColor: "negative",
              requiresConnection: true,
              onPress: () => setOpenSheet("confirmation"),
            },
          ]}
        />
      )}
      {openSheet === "confirmation" && (
        <ConfirmSheet
          title={t(`banks.${removal}.question`, { institution })}
          message={t(`banks.${removal}.message`)}
          confirmLabel={t(`banks.${removal}.action`)}
          onConfirm={handleConfirm}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
