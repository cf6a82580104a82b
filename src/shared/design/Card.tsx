import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { radius, spacing } from "@/constants/theme";
import { useColors, useIsTextLarge } from "../hooks";
import { Button, type ButtonProps } from "./Button";
import { Row } from "./Row";
import { Text } from "./Text";

interface CardProps {
  title?: string;
  /** A text button beside the title. */
  action?: ButtonProps;
  /** Other content beside the title, such as a legend. */
  accessory?: ReactNode;
  /** The children are `ListRow`s, which reach the card's edges. */
  isList?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, action, accessory, isList, style, children }: CardProps): ReactNode {
  const colors = useColors();
  const canWrapHeader = useIsTextLarge() && accessory !== undefined;
  return (
    <View
      style={[
        styles.card,
        isList ? styles.list : styles.padded,
        { backgroundColor: colors.card },
        style,
      ]}
    >
      {title !== undefined && (
        <Row canWrap={canWrapHeader} style={[styles.header, isList && styles.listHeader]}>
          <Text role="heading" variant="title" style={styles.title}>
            {title}
          </Text>
          {accessory}
          {action && <Button variant="text" {...action} style={styles.action} />}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: "hidden" },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingVertical: spacing.xs },
  listHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  header: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
