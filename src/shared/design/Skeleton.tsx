import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { radius, sizes, spacing } from "@/constants/theme";
import { useColors } from "../hooks";
import { Card } from "./Card";
import { Row } from "./Row";
import { Stack } from "./Stack";

const ROW_WIDTHS = ["70%", "50%", "80%", "60%", "45%"] as const;

function Bar({ width, height }: { width: DimensionValue; height: number }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius.full,
        backgroundColor: colors.surfaceContainerHigh,
      }}
    />
  );
}

/** The loading state: the outline of a list, under that of a hero card if the screen has one. */
export function Skeleton({ hasHero }: { hasHero?: boolean }): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => opacity.set(withRepeat(withTiming(0.6, { duration: 800 }), -1, true)), [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t("common.loading")}
      style={[styles.skeleton, pulseStyle]}
    >
      {hasHero && (
        <Card>
          <Bar width="30%" height={14} />
          <Bar width="60%" height={36} />
          <Bar width="85%" height={14} />
        </Card>
      )}
      <Card style={styles.list}>
        {ROW_WIDTHS.map((width) => (
          <Row key={width} gap="md">
            <Bar width={sizes.avatar} height={sizes.avatar} />
            <Stack gap="sm" style={styles.lines}>
              <Bar width={width} height={14} />
              <Bar width="35%" height={12} />
            </Stack>
          </Row>
        ))}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.lg, overflow: "hidden" },
  list: { gap: spacing.xxl },
  lines: { flex: 1 },
});
