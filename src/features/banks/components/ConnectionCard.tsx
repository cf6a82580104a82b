import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { Badge, Button, Card, Notice, Row, Stack, Text } from "@/shared/design";
import { useRelativeDates } from "@/shared/hooks";
import { playSuccessHaptic, showErrorToast } from "@/shared/utils";
import { useCanConnectBanks, useSyncConnection } from "../hooks/connectionQueries";
import { ConnectionMenuButton } from "./ConnectionMenuButton";
import type { ConnectionProps } from "./ConnectionProps";

const TONE_BY_STATUS = {
  active: "positive",
  updating: "info",
  error: "warning",
  revoked: "neutral",
} as const;

function SyncControls({ clientId, connection, onReconnect }: ConnectionProps): ReactNode {
  const { id: connectionId, status, error, nextManualSyncAt } = connection;
  const { t } = useTranslation();
  const { formatInstant } = useRelativeDates();
  const syncConnection = useSyncConnection({ clientId, connectionId });

  if (status === "revoked" || error === "consent_invalid") {
    return (
      <Button
        requiresConnection
        variant="tonal"
        icon="link-variant"
        label={t("banks.reconnect")}
        onPress={onReconnect}
      />
    );
  }
  const isSyncing = status === "updating" || syncConnection.isPending;
  const isLimited = nextManualSyncAt !== null && !isSyncing;
  return (
    <>
      <Button
        requiresConnection
        variant="tonal"
        icon="sync"
        label={t("banks.syncNow")}
        isLoading={isSyncing}
        isDisabled={isLimited}
        onPress={() => syncConnection.mutateAsync().then(playSuccessHaptic, showErrorToast)}
      />
      {isLimited && (
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t("banks.nextSync", { time: formatInstant(nextManualSyncAt) })}
        </Text>
      )}
    </>
  );
}

/** `children` are the rows of the connection's accounts. */
export function ConnectionCard({
  children,
  ...props
}: ConnectionProps & { children: ReactNode }): ReactNode {
  const { institution, status, error, lastSyncAt } = props.connection;
  const { t } = useTranslation();
  const { formatInstant } = useRelativeDates();
  const canConnect = useCanConnectBanks();
  const statusAndMenu = (
    <Row gap="xs" style={styles.status}>
      <Badge tone={TONE_BY_STATUS[status]} label={t(`banks.status.${status}`)} />
      <ConnectionMenuButton {...props} />
    </Row>
  );
  return (
    <Card isList title={institution} accessory={statusAndMenu}>
      <Text color="onSurfaceVariant" style={styles.lastSync}>
        {lastSyncAt
          ? t("banks.lastSync", { time: formatInstant(lastSyncAt) })
          : t("banks.neverSynced")}
      </Text>
      {children}
      {canConnect && (
        <Stack gap="sm" style={styles.controls}>
          {status === "error" && error && (
            <Notice tone="warning" message={t(`banks.errors.${error}`)} />
          )}
          <SyncControls {...props} />
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { marginVertical: -spacing.md, marginRight: -spacing.md },
  lastSync: { alignSelf: "flex-start", paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  controls: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
