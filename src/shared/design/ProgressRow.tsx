import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { ProgressBar } from "./ProgressBar";
import { Row } from "./Row";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ProgressRowProps {
  leading: ReactNode;
  title: string;
  /** The figure beside the title. */
  trailing: ReactNode;
  fraction: number;
  tint?: string;
  caption?: string;
  onPress(): void;
}

/** A list row with a bar. The bars of consecutive rows share one track length. */
export function ProgressRow({
  leading,
  title,
  trailing,
  fraction,
  tint,
  caption,
  onPress,
}: ProgressRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <Stack gap="xs" style={styles.fill}>
        <Row>
          <Text variant="row" numberOfLines={2} style={styles.fill}>
            {title}
          </Text>
          {trailing}
        </Row>
        <ProgressBar fraction={fraction} tint={tint} />
        {caption !== undefined && (
          <Text variant="caption" color="onSurfaceVariant">
            {caption}
          </Text>
        )}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  fill: { flex: 1 },
});
