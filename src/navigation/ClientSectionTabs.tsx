import { createMaterialTopTabNavigator } from "@react-navigation/material-top-tabs";
import type { ParseKeys } from "i18next";
import type { ComponentType, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { spacing } from "@/constants/theme";
import { BanksSection } from "@/features/banks";
import { DebtsSection } from "@/features/debts";
import { GoalsSection } from "@/features/goals";
import { LimitsSection } from "@/features/limits";
import { NotesSection } from "@/features/notes";
import { OverviewSection } from "@/features/overview";
import { PlansSection } from "@/features/plans";
import { TasksSection } from "@/features/tasks";
import { TransactionsSection } from "@/features/transactions";
import { Text } from "@/shared/design";
import {
  useColors,
  useFontScale,
  type ClientSection,
  type ClientSectionProps,
} from "@/shared/hooks";
import type { ClientSectionParams } from "./routeTypes";

const Tabs = createMaterialTopTabNavigator<ClientSectionParams>();

/** Fits the longest title at the default text size. */
const MIN_TAB_WIDTH = 86;

const SECTIONS: Record<
  ClientSection,
  { titleKey: ParseKeys; Content: ComponentType<ClientSectionProps> }
> = {
  Overview: { titleKey: "overview.title", Content: OverviewSection },
  Transactions: { titleKey: "transactions.title", Content: TransactionsSection },
  Limits: { titleKey: "limits.title", Content: LimitsSection },
  Debts: { titleKey: "debts.title", Content: DebtsSection },
  Goals: { titleKey: "goals.title", Content: GoalsSection },
  Tasks: { titleKey: "tasks.title", Content: TasksSection },
  Plans: { titleKey: "plans.title", Content: PlansSection },
  Notes: { titleKey: "notes.title", Content: NotesSection },
  Banks: { titleKey: "banks.title", Content: BanksSection },
};

interface ClientSectionTabsProps extends ClientSectionProps {
  sections: ClientSection[];
}

/** Tabs that all fit share the width. Otherwise the edge cuts one in half, to show that more follow. */
function calculateTabWidth(barWidth: number, fontScale: number, tabCount: number): number {
  const fittingCount = barWidth / (MIN_TAB_WIDTH * fontScale);
  return barWidth / (tabCount <= fittingCount ? tabCount : Math.round(fittingCount) - 0.5);
}

/** The scrolling top tabs over one client's finances, for both roles. */
export function ClientSectionTabs({ sections, clientId }: ClientSectionTabsProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const isMotionReduced = useReducedMotion();
  const tabWidth = calculateTabWidth(width, fontScale, sections.length);
  // With `initialLayout`, the bar would not scroll to an initial tab that is past its edge.
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{
        lazy: true,
        animationEnabled: !isMotionReduced,
        sceneStyle: { paddingTop: spacing.sm },
        tabBarScrollEnabled: true,
        tabBarStyle: {
          elevation: 0,
          shadowOpacity: 0,
          boxShadow: "none",
          borderBottomWidth: 1,
          borderColor: colors.outlineVariant,
        },
        tabBarItemStyle: { width: tabWidth, paddingHorizontal: 0 },
        tabBarLabel: ({ focused, children }) => (
          <Text variant="button" color={focused ? "primary" : "onSurfaceVariant"} numberOfLines={1}>
            {children}
          </Text>
        ),
        tabBarIndicatorStyle: { height: 3 },
      }}
    >
      {sections.map((section) => {
        const { titleKey, Content } = SECTIONS[section];
        return (
          <Tabs.Screen
            key={section}
            name={section}
            options={{ title: t(titleKey), tabBarAccessibilityLabel: t(titleKey) }}
          >
            {() => <Content key={clientId} clientId={clientId} />}
          </Tabs.Screen>
        );
      })}
    </Tabs.Navigator>
  );
}
