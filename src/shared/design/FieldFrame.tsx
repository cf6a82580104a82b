import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius } from "@/constants/theme";
import { useAnnouncement, useColors } from "../hooks";
import { Text } from "./Text";

export interface FieldLabels {
  label: string;
  hint?: string;
  error?: string;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldLabels & { children: ReactNode }): ReactNode {
  const message = error ?? hint;
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <View style={styles.frame}>
      <Text>{label}</Text>
      {children}
      {message !== undefined && (
        <Text role={error ? "alert" : undefined} color={error ? "negative" : "onSurfaceVariant"}>
          {message}
        </Text>
      )}
    </View>
  );
}

/** The outlined box around a field's value. */
export function useFieldBoxStyle(isActive: boolean, hasError: boolean): StyleProp<ViewStyle> {
  const colors = useColors();
  const emphasisStyle = [
    styles.emphasizedBox,
    { borderColor: hasError ? colors.negative : colors.primary },
  ];
  return [
    styles.box,
    { backgroundColor: colors.card, borderColor: colors.outline },
    (isActive || hasError) && emphasisStyle,
  ];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  emphasizedBox: { paddingHorizontal: 13, borderWidth: 2 },
});
