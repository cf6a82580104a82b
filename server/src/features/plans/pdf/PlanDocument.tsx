import { Document, Page, StyleSheet, Text, View } from "@react-pdf/renderer";
import type { ReactNode } from "react";
import type { PlanContent } from "../../../planning/index.ts";
import { ActionSection } from "./ActionSection.tsx";
import { Footer, Header, type HeaderProps } from "./Header.tsx";
import { KeyFigures } from "./KeyFigures.tsx";
import { usePdfLanguage } from "./PdfLanguage.ts";
import { SpendingChart } from "./SpendingChart.tsx";
import { StatusSections } from "./StatusSections.tsx";
import { TaskSection } from "./TaskSection.tsx";
import { colors, FONT_FAMILY, PAGE_MARGIN, sharedStyles } from "./theme.ts";
import { TrendChart } from "./TrendChart.tsx";

export interface PlanDocumentProps extends HeaderProps {
  content: PlanContent;
}

/** The month in review, and then the actions on a page of their own. Either part can run over. */
export function PlanDocument({ content, ...header }: PlanDocumentProps): ReactNode {
  const { t, language } = usePdfLanguage();
  const { figures, summary, actions } = content;
  return (
    <Document
      title={`${t("planPdf.title")} · ${header.clientName}`}
      author={header.educatorName}
      creator="Prumo"
      language={language}
    >
      <Page size="A4" style={styles.page}>
        <Footer clientName={header.clientName} />
        <Header {...header} month={figures.totals.month} />
        <KeyFigures figures={figures} />
        <Text style={[sharedStyles.heading, styles.summaryTitle]}>{t("planPdf.summary")}</Text>
        <Text style={sharedStyles.paragraph}>{summary}</Text>
        <View wrap={false} style={styles.charts}>
          <TrendChart trend={figures.trend} />
          <SpendingChart categories={figures.categories} />
        </View>
        <StatusSections figures={figures} />
      </Page>
      <Page size="A4" style={styles.page}>
        <Footer clientName={header.clientName} />
        <ActionSection actions={actions} />
        {figures.previousPlan && <TaskSection {...figures.previousPlan} />}
      </Page>
    </Document>
  );
}

const styles = StyleSheet.create({
  page: {
    padding: PAGE_MARGIN,
    paddingBottom: 54,
    fontFamily: FONT_FAMILY,
    fontSize: 9,
    color: colors.text,
  },
  summaryTitle: { marginTop: 18, marginBottom: 4 },
  charts: { flexDirection: "row", gap: 24, marginTop: 16 },
});
