import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SecuritySettings, SignOutRow } from "@/features/auth";
import { PaymentAccountSettings } from "@/features/billing";
import { GoogleCalendarSettings } from "@/features/calendar";
import { NotificationSettings } from "@/features/notifications";
import { getAppVersion } from "@/services/appConfig";
import { ScreenLayout, ScrollPage } from "@/shared/components";
import { Avatar, Card, Icon, ListRow, SectionLabel, Text } from "@/shared/design";
import { useOpenWebsite, useUser } from "@/shared/hooks";
import { AppearanceSettings } from "./AppearanceSettings";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useUser();
  const openWebsite = useOpenWebsite();
  const externalIcon = <Icon name="open-in-new" size={20} color="onSurfaceVariant" />;
  return (
    <ScreenLayout title={t("settings.title")}>
      <ScrollPage>
        <Card isList>
          <ListRow leading={<Avatar name={user.name} />} title={user.name} subtitle={user.email} />
        </Card>
        <SecuritySettings />
        <NotificationSettings />
        {user.role === "educator" && <GoogleCalendarSettings />}
        {user.role === "educator" && <PaymentAccountSettings />}
        <AppearanceSettings />
        <SectionLabel>{t("settings.account")}</SectionLabel>
        <Card isList>
          <ListRow
            requiresConnection
            icon="account-outline"
            title={t("settings.manageAccount")}
            subtitle={t("settings.manageAccountDescription")}
            trailing={externalIcon}
            onPress={() => openWebsite("/account")}
          />
          <ListRow
            requiresConnection
            icon="shield-outline"
            title={t("settings.privacy")}
            trailing={externalIcon}
            onPress={() => openWebsite("/privacy")}
          />
          <SignOutRow />
        </Card>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          Prumo {getAppVersion()}
        </Text>
      </ScrollPage>
    </ScreenLayout>
  );
}
