import { useState, type ReactElement } from "react";
import { RefreshControl, type RefreshControlProps } from "react-native";
import { checkConnection } from "../query/connection";
import { useIsOffline } from "./useIsOffline";
import { useServices } from "./useServices";
import { useColors } from "./useTheme";

/** Pull to refresh. Offline, it checks the connection, and recovery refetches the queries. */
export function useRefreshControl(
  refetch: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useColors();
  const services = useServices();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await (isOffline ? checkConnection(services) : refetch?.());
    setIsRefreshing(false);
  }

  return (
    refetch && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.card}
      />
    )
  );
}
