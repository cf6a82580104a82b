import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ImportSourceSheet } from "@/features/imports";
import { Button } from "@/shared/design";
import type { ClientSectionProps } from "@/shared/hooks";
import { useCanConnectBanks } from "../hooks/connectionQueries";

/** The view's filled button when banks cannot be connected. */
export function UploadStatementButton({ clientId }: ClientSectionProps): ReactNode {
  const { t } = useTranslation();
  const canConnect = useCanConnectBanks();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        requiresConnection
        variant={canConnect ? "tonal" : "filled"}
        icon="tray-arrow-up"
        label={t("banks.upload")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ImportSourceSheet clientId={clientId} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
