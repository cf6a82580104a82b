import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { spacing } from "@/constants/theme";
import { Button, Card, HeroCard, MoneyText, Row, StateMessage, Text } from "@/shared/design";
import type { Report, Simulation } from "../utils/simulation";
import { ReportChart } from "./ReportChart";

function ReportContent({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { headline, sentence, figures, caveat, loan } = report;
  return (
    <HeroCard label={headline.label} cents={headline.cents}>
      <Text>{sentence}</Text>
      <View style={styles.figures}>
        {figures.map(({ label, cents }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="caption" color="onSurfaceVariant">
              {label}
            </Text>
            <MoneyText cents={cents} />
          </View>
        ))}
      </View>
      <ReportChart report={report} />
      <Row>
        <Text
          variant="caption"
          color={caveat ? "warning" : "onSurfaceVariant"}
          style={styles.caveat}
        >
          {caveat ?? t("simulators.disclaimer")}
        </Text>
        {loan && (
          <Button
            variant="text"
            label={t("simulators.tables.open")}
            onPress={() => navigation.navigate("FinancingTables", loan)}
            style={styles.tablesButton}
          />
        )}
      </Row>
    </HeroCard>
  );
}

/** The card never shrinks, so the inputs below it do not jump while one is being changed. */
export function ReportCard({
  simulation: { report, errors },
}: {
  simulation: Simulation;
}): ReactNode {
  const { t } = useTranslation();
  const [minHeight, setMinHeight] = useState(0);
  const problem = Object.keys(errors).length > 0 ? "invalidInputs" : "tooLarge";
  return (
    <Card style={styles.frame}>
      <View
        onLayout={(event) => setMinHeight(Math.floor(event.nativeEvent.layout.height))}
        style={{ minHeight }}
      >
        {report ? (
          <ReportContent report={report} />
        ) : (
          <StateMessage
            icon="calculator-variant-outline"
            tone="warning"
            title={t(`simulators.${problem}.title`)}
            description={t(`simulators.${problem}.description`)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { padding: 0 },
  figures: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.sm },
  figure: { minWidth: "50%", paddingRight: spacing.sm },
  caveat: { flex: 1 },
  tablesButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
