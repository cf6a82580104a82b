import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { Badge, type BadgeProps } from "./Badge";
import { Card } from "./Card";
import { MoneyText } from "./MoneyText";
import { Row } from "./Row";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface HeroCardProps {
  label: string;
  /** A negative amount is red. */
  cents: number;
  badge?: BadgeProps;
  /** Opens what is behind the amount. */
  onPress?(): void;
  children?: ReactNode;
}

/** The card at the top of a screen, with its main figure. */
export function HeroCard({ label, cents, badge, onPress, children }: HeroCardProps): ReactNode {
  const figure = (
    <View>
      <Row>
        <Text color="onSurfaceVariant" style={styles.label}>
          {label}
        </Text>
        {badge && <Badge {...badge} />}
      </Row>
      <MoneyText variant="hero" cents={cents} color={cents < 0 ? "negative" : "onSurface"} />
    </View>
  );
  return (
    <Card style={styles.card}>
      {onPress ? <Touchable onPress={onPress}>{figure}</Touchable> : figure}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xl, gap: spacing.sm },
  label: { flex: 1 },
});
