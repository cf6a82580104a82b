import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius } from "@/constants/theme";
import { Text } from "@/shared/design";
import { useColors } from "@/shared/hooks";

export function ActionNumber({ index }: { index: number }): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.circle, { backgroundColor: colors.secondaryContainer }]}>
      <Text variant="button" color="onSecondaryContainer" allowFontScaling={false}>
        {index + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 26,
    height: 26,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
});
