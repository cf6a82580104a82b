import { Path, Rect, StyleSheet, Svg, Text, View } from "@react-pdf/renderer";
import type { ReactNode } from "react";
import { formatMonth } from "../../../locales/formatMonth.ts";
import { usePdfLanguage } from "./PdfLanguage.ts";
import { colors, PAGE_MARGIN, sharedStyles } from "./theme.ts";

export interface HeaderProps {
  clientName: string;
  educatorName: string;
  /** The day on which the plan was generated. */
  date: string;
}

function Logo(): ReactNode {
  return (
    <Svg viewBox="0 0 72 72" width={42} height={42}>
      <Rect width={72} height={72} rx={22} ry={22} fill={colors.primary} />
      <Path d="M36 10v16" stroke={colors.primaryContainer} strokeWidth={3} strokeLinecap="round" />
      <Path d="M30 27h12l7 9-13 25-13-25z" fill={colors.onPrimary} />
      <Path d="M36 27h6l7 9-13 25z" fill={colors.primaryContainer} />
    </Svg>
  );
}

export function Header({
  clientName,
  educatorName,
  date,
  month,
}: HeaderProps & { month: string }): ReactNode {
  const { t, language } = usePdfLanguage();
  return (
    <View style={styles.header}>
      <Logo />
      <View style={sharedStyles.fill}>
        <Text style={styles.subtitle}>
          {t("planPdf.title")} · {formatMonth(month, language, "monthAndYear")}
        </Text>
        <Text style={styles.title}>{clientName}</Text>
      </View>
      <View style={styles.author}>
        <Text style={sharedStyles.caption}>{t("planPdf.educator")}</Text>
        <Text style={styles.educatorName}>{educatorName}</Text>
        <Text style={sharedStyles.caption}>
          {t("planPdf.preparedOn", { date: new Date(date) })}
        </Text>
      </View>
    </View>
  );
}

export function Footer({ clientName }: Pick<HeaderProps, "clientName">): ReactNode {
  const { t } = usePdfLanguage();
  return (
    <View fixed style={styles.footer}>
      <View style={sharedStyles.row}>
        <Text style={styles.brand}>Prumo</Text>
        <Text style={[sharedStyles.fill, sharedStyles.singleLine]}>{clientName}</Text>
        <Text
          style={styles.pageNumber}
          render={({ pageNumber, totalPages }) =>
            t("planPdf.pageNumber", { pageNumber, totalPages })
          }
        />
      </View>
      <Text>{t("planPdf.disclaimer")}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: 12, marginBottom: 16 },
  subtitle: { fontSize: 11, fontWeight: 500, color: colors.primary },
  title: { fontSize: 22 },
  author: { width: 160, textAlign: "right" },
  educatorName: { fontSize: 11, fontWeight: 500 },
  footer: {
    position: "absolute",
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    bottom: 20,
    paddingTop: 5,
    borderTopWidth: 0.5,
    borderTopColor: colors.outline,
    fontSize: 7,
    color: colors.muted,
  },
  brand: { fontSize: 8, fontWeight: 500, color: colors.primary },
  pageNumber: { width: 50, textAlign: "right" },
});
