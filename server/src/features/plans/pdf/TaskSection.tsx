import { Circle, Path, StyleSheet, Svg, Text, View } from "@react-pdf/renderer";
import type { ReactNode } from "react";
import type { PlanFigures } from "../../../planning/index.ts";
import { usePdfLanguage } from "./PdfLanguage.ts";
import { Section } from "./Section.tsx";
import { colors, sharedStyles } from "./theme.ts";

function CheckIcon({ done }: { done: boolean }): ReactNode {
  return (
    <Svg width={12} height={12}>
      <Circle
        cx={6}
        cy={6}
        r={5}
        fill={done ? colors.positive : "none"}
        stroke={done ? colors.positive : colors.outline}
      />
      {done && (
        <Path
          d="M3.5 6.2l1.8 1.8 3.2-3.7"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={1.2}
        />
      )}
    </Svg>
  );
}

export function TaskSection({ month, tasks }: NonNullable<PlanFigures["previousPlan"]>): ReactNode {
  const { t } = usePdfLanguage();
  const rows = tasks.map(({ title, done }, index) => (
    <View key={index} style={[sharedStyles.row, styles.task]}>
      <CheckIcon done={done} />
      <Text style={sharedStyles.fill}>{title}</Text>
      <Text style={sharedStyles.caption}>
        {t(done ? "planPdf.tasks.done" : "planPdf.tasks.open")}
      </Text>
    </View>
  ));
  const counts = { doneCount: tasks.filter((task) => task.done).length, taskCount: tasks.length };
  return (
    <Section
      title={t("planPdf.tasks.title", { month })}
      note={t("planPdf.tasks.progress", counts)}
      rows={rows}
    />
  );
}

const styles = StyleSheet.create({
  task: { marginTop: 6 },
});
