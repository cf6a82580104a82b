import { PortalProvider } from "@gorhom/portal";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { AssetsScreen } from "@/features/assets";
import { BiometricOffer } from "@/features/auth";
import { PaymentsScreen } from "@/features/billing";
import { AvailabilityScreen, BookingScreen, MeetingsScreen } from "@/features/calendar";
import { CategoriesScreen } from "@/features/categories";
import { ImportHistoryScreen, ImportProgressOverlay, ImportScreen } from "@/features/imports";
import { NotificationListener, NotificationsScreen } from "@/features/notifications";
import { PlanScreen } from "@/features/plans";
import { ReviewQueueScreen, RulesScreen } from "@/features/review";
import { SettingsScreen } from "@/features/settings";
import { FinancingTablesScreen, SimulatorScreen } from "@/features/simulators";
import { TransactionListScreen } from "@/features/transactions";
import { ToastHost } from "@/shared/components";
import { useColors, useServices, useUser } from "@/shared/hooks";
import { useSheetStore } from "@/shared/stores/sheetStore";
import { ClientDetailScreen } from "./ClientDetailScreen";
import { ClientTabs } from "./ClientTabs";
import { EducatorTabs } from "./EducatorTabs";
import { createLinking } from "./linking";
import type { RootStackParams } from "./routeTypes";

const Stack = createNativeStackNavigator<RootStackParams>();

function RootStack(): ReactNode {
  const { role } = useUser();
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? "none" : "default",
        // iOS 26 goes back on a swipe anywhere, which competes with sliders, charts and top tabs.
        fullScreenGestureEnabled: false,
      }}
    >
      {role === "educator" ? (
        <Stack.Group>
          <Stack.Screen name="EducatorTabs" component={EducatorTabs} />
          <Stack.Screen name="Availability" component={AvailabilityScreen} />
          <Stack.Screen name="Categories" component={CategoriesScreen} />
          <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
          <Stack.Screen name="FinancingTables" component={FinancingTablesScreen} />
          <Stack.Screen name="Payments" component={PaymentsScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Simulator" component={SimulatorScreen} />
        </Stack.Group>
      ) : (
        <Stack.Group>
          <Stack.Screen name="ClientTabs" component={ClientTabs} />
          <Stack.Screen name="Booking" component={BookingScreen} />
          <Stack.Screen name="Meetings" component={MeetingsScreen} />
        </Stack.Group>
      )}
      <Stack.Screen name="Assets" component={AssetsScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
      <Stack.Screen name="ImportHistory" component={ImportHistoryScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="Plan" component={PlanScreen} />
      <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
      <Stack.Screen name="Rules" component={RulesScreen} />
      <Stack.Screen name="TransactionList" component={TransactionListScreen} />
    </Stack.Navigator>
  );
}

/** Hides its children from TalkBack while a sheet is open. The sheet's `aria-modal` works only on iOS. */
function SheetUnderlay({ children }: { children: ReactNode }): ReactNode {
  const isSheetOpen = useSheetStore((state) => state.openCount > 0);
  return (
    <View
      collapsable={false}
      importantForAccessibility={isSheetOpen ? "no-hide-descendants" : "auto"}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}

export function RootNavigator(): ReactNode {
  const { background, primary, onSurface } = useColors();
  const linking = createLinking(useUser().role, useServices().apiUrl);
  const theme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background, primary, card: background, text: onSurface },
  };
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ enabled: false }}>
      <PortalProvider>
        <SheetUnderlay>
          <RootStack />
        </SheetUnderlay>
        <BiometricOffer />
        <ImportProgressOverlay />
        <NotificationListener />
      </PortalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}
