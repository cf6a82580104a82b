import { StyleSheet, Text, View } from "@react-pdf/renderer";
import type { ReactNode } from "react";
import type { PlanFigures } from "../../../planning/index.ts";
import { addMonths } from "../../../utils/dates.ts";
import { formatCents } from "../../../utils/money.ts";
import { usePdfLanguage } from "./PdfLanguage.ts";
import { colors, GAP, sharedStyles } from "./theme.ts";

const AMOUNT_FONT_SIZE = 14;
/** A longer amount is set smaller, so that it fits its tile. */
const MAX_FULL_SIZE_LENGTH = 13;

interface KeyFigure {
  name: "income" | "expenses" | "balance" | "netWorth";
  amountCents: number;
  previousCents: number | null;
}

interface ComparisonProps {
  figure: KeyFigure;
  /** The previous month. */
  month: string;
  isPartialMonth: boolean;
}

/** An unfinished month is shown beside the previous one, with no difference to judge it by. */
function Comparison({ figure, month, isPartialMonth }: ComparisonProps): ReactNode {
  const { t } = usePdfLanguage();
  const { name, amountCents, previousCents } = figure;
  if (previousCents === null) return t("planPdf.noPreviousValue", { month });
  if (isPartialMonth) return t("planPdf.previousValue", { month, amountCents: previousCents });
  const changeCents = amountCents - previousCents;
  if (changeCents === 0) return t("planPdf.noChange", { month });
  const isImprovement = name === "expenses" ? changeCents < 0 : changeCents > 0;
  return (
    <Text style={{ color: isImprovement ? colors.positive : colors.warning }}>
      {t("planPdf.change", { month, changeCents, sign: changeCents > 0 ? "+" : "" })}
    </Text>
  );
}

function listKeyFigures({
  totals,
  previousTotals,
  netWorthCents,
  previousNetWorthCents,
}: PlanFigures): KeyFigure[] {
  const keyFigures: KeyFigure[] = [
    {
      name: "income",
      amountCents: totals.incomeCents,
      previousCents: previousTotals?.incomeCents ?? null,
    },
    {
      name: "expenses",
      amountCents: totals.expenseCents,
      previousCents: previousTotals?.expenseCents ?? null,
    },
    {
      name: "balance",
      amountCents: totals.balanceCents,
      previousCents: previousTotals?.balanceCents ?? null,
    },
  ];
  if (netWorthCents === null) return keyFigures;
  return [
    ...keyFigures,
    { name: "netWorth", amountCents: netWorthCents, previousCents: previousNetWorthCents },
  ];
}

export function KeyFigures({ figures }: { figures: PlanFigures }): ReactNode {
  const { t } = usePdfLanguage();
  return (
    <View style={styles.tiles}>
      {listKeyFigures(figures).map((figure) => {
        const amount = formatCents(figure.amountCents);
        const fontSize = AMOUNT_FONT_SIZE * Math.min(MAX_FULL_SIZE_LENGTH / amount.length, 1);
        return (
          <View key={figure.name} style={styles.tile}>
            <Text style={sharedStyles.caption}>{t(`planPdf.${figure.name}`)}</Text>
            <Text
              style={{ fontSize, color: figure.amountCents < 0 ? colors.negative : colors.text }}
            >
              {amount}
            </Text>
            <Text style={sharedStyles.caption}>
              <Comparison
                figure={figure}
                month={addMonths(figures.totals.month, -1)}
                isPartialMonth={figures.isPartialMonth}
              />
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: GAP },
  tile: { flex: 1, gap: 1, padding: 9, borderRadius: 10, backgroundColor: colors.background },
});
