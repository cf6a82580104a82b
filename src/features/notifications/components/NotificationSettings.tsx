import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Icon, ListRow, SectionLabel, type ListRowProps } from "@/shared/design";
import { useServices } from "@/shared/hooks";
import { showErrorToast } from "@/shared/utils";
import { usePushStatus, useRequestPushPermission, type PushStatus } from "../hooks/pushQueries";

export function NotificationSettings(): ReactNode {
  const { t } = useTranslation();
  const { push } = useServices();
  const status = usePushStatus();
  const requestPermission = useRequestPushPermission();
  if (!status) return null;

  const systemSettingsLink = {
    trailing: <Icon name="open-in-new" size={20} color="onSurfaceVariant" />,
    onPress: () => push.openSystemSettings().catch(showErrorToast),
  };
  const propsByStatus: Record<PushStatus, Partial<ListRowProps>> = {
    granted: { icon: "bell-ring-outline", ...systemSettingsLink },
    askable: {
      icon: "bell-outline",
      trailing: <Icon name="chevron-right" color="onSurfaceVariant" />,
      onPress: () => requestPermission.mutateAsync().catch(showErrorToast),
    },
    blocked: { icon: "bell-off-outline", ...systemSettingsLink },
    unavailable: { icon: "bell-off-outline" },
    disabled: { icon: "bell-off-outline" },
  };
  return (
    <>
      <SectionLabel>{t("notifications.title")}</SectionLabel>
      <Card isList>
        <ListRow
          {...propsByStatus[status]}
          title={t("notifications.push")}
          subtitle={t(`notifications.pushStatus.${status}`)}
        />
      </Card>
    </>
  );
}
