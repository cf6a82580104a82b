import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, spacing, TONES, type Tone } from "@/constants/theme";
import { useColors } from "../hooks";
import { Icon, type IconName } from "./Icon";
import { Stack } from "./Stack";
import { Text } from "./Text";

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  description?: string;
  /** The buttons of the next step. */
  children?: ReactNode;
}

/** Fills the space of missing content: an empty list, no results, an error. */
export function StateMessage({
  icon,
  tone = "info",
  title,
  description,
  children,
}: StateMessageProps): ReactNode {
  const colors = useColors();
  return (
    <Stack gap="sm" style={styles.container}>
      <View style={[styles.illustration, { backgroundColor: colors[TONES[tone].background] }]}>
        <Icon name={icon} size={44} color={TONES[tone].foreground} />
      </View>
      <Text role="heading" variant="screenTitle" align="center">
        {title}
      </Text>
      {description !== undefined && (
        <Text color="onSurfaceVariant" align="center" style={styles.description}>
          {description}
        </Text>
      )}
      <Stack gap="sm" style={styles.actions}>
        {children}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  illustration: {
    width: 96,
    height: 96,
    marginBottom: spacing.md,
    borderRadius: radius.sheet,
    alignItems: "center",
    justifyContent: "center",
  },
  description: { maxWidth: 320 },
  actions: { marginTop: spacing.md },
});
