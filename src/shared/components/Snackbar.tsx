import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { FLOATING_SHADOW, radius, sizes, spacing } from "@/constants/theme";
import { Row, Text, Touchable } from "../design";
import { useColors } from "../hooks";
import type { ToastAction } from "../utils";

interface SnackbarProps {
  message: string;
  leading?: ReactNode;
  action?: ToastAction;
}

export function Snackbar({ message, leading, action }: SnackbarProps): ReactNode {
  const colors = useColors();
  return (
    <Row
      role="status"
      gap="md"
      style={[styles.snackbar, { backgroundColor: colors.inverseSurface }]}
    >
      {leading}
      <Text color="inverseOnSurface" numberOfLines={4} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="button" color="primaryContainer">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Only the action takes touches, so the controls under a toast stay usable.
  snackbar: {
    alignSelf: "stretch",
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.field,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "box-none",
  },
  message: { flex: 1, marginVertical: 14, pointerEvents: "none" },
  action: {
    justifyContent: "center",
    minHeight: sizes.touchTarget,
    marginRight: -spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.field,
  },
});
