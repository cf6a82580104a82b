import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, StateMessage } from "@/shared/design";
import { useCanConnectBanks } from "../hooks/connectionQueries";
import { UploadStatementButton } from "./UploadStatementButton";

interface NoBankMessageProps {
  clientId: string;
  onConnect(): void;
}

export function NoBankMessage({ clientId, onConnect }: NoBankMessageProps): ReactNode {
  const { t } = useTranslation();
  const canConnect = useCanConnectBanks();
  return (
    <StateMessage
      icon="bank-outline"
      title={t(canConnect ? "banks.emptyTitle" : "banks.unavailableTitle")}
      description={t(canConnect ? "banks.emptyDescription" : "banks.unavailableDescription")}
    >
      {canConnect && (
        <Button
          requiresConnection
          icon="bank-plus"
          label={t("banks.connect")}
          onPress={onConnect}
        />
      )}
      <UploadStatementButton clientId={clientId} />
    </StateMessage>
  );
}
