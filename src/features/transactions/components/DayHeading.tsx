import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { MoneyText, Row, Text } from "@/shared/design";
import { useColors, useDateFormatter } from "@/shared/hooks";

interface DayHeadingProps {
  date: string;
  showsYear: boolean;
  /** Undefined for a day that has only transfers. */
  totalCents: number | undefined;
}

export function DayHeading({ date, showsYear, totalCents }: DayHeadingProps): ReactNode {
  const colors = useColors();
  const formatDate = useDateFormatter();
  return (
    <Row
      canWrap
      justify="space-between"
      style={[styles.heading, { backgroundColor: colors.background }]}
    >
      <Text role="heading" variant="label" color="onSurfaceVariant">
        {formatDate(date, showsYear ? "date" : "dayHeading")}
      </Text>
      {totalCents !== undefined && (
        <MoneyText variant="label" color="onSurfaceVariant" meaning="flow" cents={totalCents} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xxxl, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
