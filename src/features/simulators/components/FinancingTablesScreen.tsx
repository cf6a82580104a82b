import type { StaticScreenProps } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { AmountVisibilityButton, CardSegment, ScreenLayout, Toolbar } from "@/shared/components";
import { Chip, ChipGroup, MoneyText, Row, Text } from "@/shared/design";
import { useIsTextLarge } from "@/shared/hooks";
import { createPriceSchedule, createSacSchedule, type Loan } from "../calculations/financing";

const COLUMNS = ["paymentCents", "interestCents", "amortizationCents", "balanceCents"] as const;
const SYSTEM_NAMES = ["SAC", "Price"];
/** R$ 1 million. */
const MIN_STACKED_CENTS = 100_000_000;

interface TableRowProps {
  cells: ReactNode[];
  /** The two amounts do not fit side by side, so each gets a line and its name. */
  isStacked?: boolean;
}

function TableRow({ cells: [month, ...amounts], isStacked }: TableRowProps): ReactNode {
  return (
    <Row accessible style={styles.row}>
      <View style={styles.monthCell}>{month}</View>
      <View style={[styles.fill, !isStacked && styles.columns]}>
        {SYSTEM_NAMES.map((name, index) => (
          <Row key={name} justify="flex-end" style={!isStacked && styles.fill}>
            {isStacked && (
              <Text variant="caption" color="onSurfaceVariant" style={styles.fill}>
                {name}
              </Text>
            )}
            {amounts[index]}
          </Row>
        ))}
      </View>
    </Row>
  );
}

export function FinancingTablesScreen({
  route: { params: loan },
}: StaticScreenProps<Loan>): ReactNode {
  const { t } = useTranslation();
  const [column, setColumn] = useState<(typeof COLUMNS)[number]>("paymentCents");
  const schedules = [createSacSchedule(loan), createPriceSchedule(loan)];
  const rows = Array.from({ length: loan.termMonths }, (_, index) =>
    schedules.map(({ installments }) => installments[index]?.[column] ?? 0),
  );
  const isStacked = useIsTextLarge() || rows.flat().some((cents) => cents >= MIN_STACKED_CENTS);
  const renderLabel = (label: string | number): ReactNode => (
    <Text variant="button" color="onSurfaceVariant">
      {label}
    </Text>
  );
  const renderAmount = (cents: number): ReactNode => <MoneyText variant="body" cents={cents} />;
  return (
    <ScreenLayout title={t("simulators.tables.title")} actions={<AmountVisibilityButton />}>
      <Toolbar>
        <ChipGroup isScrollable>
          {COLUMNS.map((option) => (
            <Chip
              key={option}
              label={t(`simulators.tables.${option}`)}
              isSelected={option === column}
              onPress={() => setColumn(option)}
            />
          ))}
        </ChipGroup>
      </Toolbar>
      {!isStacked && (
        <CardSegment isFirst isLast={false}>
          <TableRow cells={[t("simulators.tables.month"), ...SYSTEM_NAMES].map(renderLabel)} />
        </CardSegment>
      )}
      <FlashList
        tabIndex={0}
        data={rows}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={isStacked && index === 0} isLast={index === rows.length - 1}>
            <TableRow
              isStacked={isStacked}
              cells={[renderLabel(index + 1), ...item.map(renderAmount)]}
            />
          </CardSegment>
        )}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.lg },
  row: { minHeight: 40, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  monthCell: { width: 44 },
  columns: { flexDirection: "row" },
  fill: { flex: 1 },
});
