import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ClientBanksScreen } from "@/features/banks";
import { ClientHomeScreen } from "@/features/home";
import { SettingsScreen } from "@/features/settings";
import { BottomTabBar, createTabOptions } from "./BottomTabBar";
import { ClientTasksScreen } from "./ClientTasksScreen";
import type { ClientTabParams } from "./routeTypes";
import { SpendingScreen } from "./SpendingScreen";

const Tabs = createBottomTabNavigator<ClientTabParams>();

export function ClientTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={(props) => <BottomTabBar {...props} />}>
      <Tabs.Screen
        name="ClientHome"
        component={ClientHomeScreen}
        options={createTabOptions(t("home.title"), "home-outline", "home")}
      />
      <Tabs.Screen
        name="Spending"
        component={SpendingScreen}
        options={createTabOptions(t("overview.spendingTab"), "chart-box-outline", "chart-box")}
      />
      <Tabs.Screen
        name="ClientTasks"
        component={ClientTasksScreen}
        options={createTabOptions(
          t("tasks.title"),
          "checkbox-marked-circle-outline",
          "checkbox-marked-circle",
        )}
      />
      <Tabs.Screen
        name="ClientBanks"
        component={ClientBanksScreen}
        options={createTabOptions(t("banks.title"), "bank-outline", "bank")}
      />
      <Tabs.Screen
        name="ClientSettings"
        component={SettingsScreen}
        options={createTabOptions(t("settings.title"), "cog-outline", "cog")}
      />
    </Tabs.Navigator>
  );
}
