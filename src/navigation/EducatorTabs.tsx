import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BillingScreen } from "@/features/billing";
import { CalendarScreen } from "@/features/calendar";
import { ClientsScreen } from "@/features/clients";
import { EducatorHomeScreen } from "@/features/home";
import { LeadsScreen } from "@/features/leads";
import { MoreScreen } from "@/features/settings";
import { BottomTabBar, createTabOptions } from "./BottomTabBar";
import type { EducatorTabParams } from "./routeTypes";

const Tabs = createBottomTabNavigator<EducatorTabParams>();

export function EducatorTabs(): ReactNode {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator tabBar={(props) => <BottomTabBar {...props} />}>
      <Tabs.Screen
        name="Home"
        component={EducatorHomeScreen}
        options={createTabOptions(t("home.title"), "home-outline", "home")}
      />
      <Tabs.Screen
        name="Clients"
        component={ClientsScreen}
        options={createTabOptions(
          t("clients.title"),
          "account-multiple-outline",
          "account-multiple",
        )}
      />
      <Tabs.Screen
        name="Leads"
        component={LeadsScreen}
        options={createTabOptions(t("leads.title"), "filter-outline", "filter")}
      />
      <Tabs.Screen
        name="Calendar"
        component={CalendarScreen}
        options={createTabOptions(t("calendar.title"), "calendar-outline", "calendar")}
      />
      <Tabs.Screen
        name="Billing"
        component={BillingScreen}
        options={createTabOptions(t("billing.tab"), "receipt-text-outline", "receipt-text")}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={createTabOptions(
          t("settings.more"),
          "dots-horizontal-circle-outline",
          "dots-horizontal-circle",
        )}
      />
    </Tabs.Navigator>
  );
}
