import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SettingsScreen } from "@/features/settings";
import { BottomTabBar, createTabOptions } from "./BottomTabBar";
import type { ClientTabParams } from "./routeTypes";
import { SpendingScreen } from "./SpendingScreen";

const Tabs = createBottomTabNavigator<ClientTabParams>();

export function ClientTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={(props) => <BottomTabBar {...props} />}>
      <Tabs.Screen
        name="Spending"
        component={SpendingScreen}
        options={createTabOptions(t("overview.spendingTab"), "chart-box-outline", "chart-box")}
      />
      <Tabs.Screen
        name="ClientSettings"
        component={SettingsScreen}
        options={createTabOptions(t("settings.title"), "cog-outline", "cog")}
      />
    </Tabs.Navigator>
  );
}
