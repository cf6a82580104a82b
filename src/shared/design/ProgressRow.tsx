import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { useIsTextLarge } from "../hooks";
import { ProgressBar } from "./ProgressBar";
import { Row } from "./Row";
import { Stack } from "./Stack";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ProgressRowProps {
  leading: ReactNode;
  title: string;
  /** Beside the title, or under it when large text does not fit. */
  figure: ReactNode;
  fraction: number;
  tint?: string;
  caption?: string;
  onPress(): void;
}

/** A list row with a bar. The bars of consecutive rows share one track length. */
export function ProgressRow({
  leading,
  title,
  figure,
  fraction,
  tint,
  caption,
  onPress,
}: ProgressRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {leading}
      <Stack gap="xs" style={styles.fill}>
        <Row canWrap={isTextLarge} style={styles.heading}>
          <Text
            variant="row"
            numberOfLines={isTextLarge ? undefined : 2}
            style={isTextLarge ? styles.wrappingTitle : styles.fill}
          >
            {title}
          </Text>
          {figure}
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
  heading: { rowGap: 0 },
  wrappingTitle: { flexGrow: 1, flexShrink: 1 },
});
