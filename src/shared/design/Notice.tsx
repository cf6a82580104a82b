import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { sizes, spacing, TONES, type Tone } from "@/constants/theme";
import { useAnnouncement, useColors } from "../hooks";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type ActionProps } from "./Touchable";

const ICON_BY_TONE: Record<Tone, IconName> = {
  neutral: "information-outline",
  info: "information-outline",
  positive: "check-circle-outline",
  warning: "alert-outline",
  negative: "alert-circle-outline",
};

interface NoticeProps extends ActionProps {
  message: string;
  tone: Tone;
  icon?: IconName;
}

export function Notice({
  message,
  tone,
  icon = ICON_BY_TONE[tone],
  ...actionProps
}: NoticeProps): ReactNode {
  const colors = useColors();
  useAnnouncement(tone === "negative" ? message : undefined);
  const { foreground, background } = TONES[tone];
  const style = [styles.notice, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon name={icon} size={22} color={foreground} />
      <Text variant="button" color={foreground} style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (!actionProps.onPress) {
    return (
      <View
        accessible
        role={tone === "negative" ? "alert" : undefined}
        aria-live="polite"
        style={style}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable {...actionProps} style={style}>
      {content}
      <Icon name="chevron-right" color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: spacing.md,
  },
  message: { flex: 1 },
});
