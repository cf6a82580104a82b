import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, spacing } from "@/constants/theme";
import { IconButton, Text } from "@/shared/design";
import { useColors } from "@/shared/hooks";
import { useRecentNotifications } from "../hooks/notificationQueries";

const MAX_SHOWN_COUNT = 9;

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const unreadCount = useRecentNotifications().data?.unreadCount ?? 0;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        label={t("notifications.bell", { count: unreadCount })}
        onPress={() => navigation.navigate("Notifications")}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor: colors.primary }]}>
          <Text variant="label" color="onPrimary" align="center" allowFontScaling={false}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    position: "absolute",
    top: spacing.sm,
    left: spacing.xxl,
    minWidth: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
    pointerEvents: "none",
  },
});
