import { StyleSheet, Text, View } from "@react-pdf/renderer";
import type { ReactNode } from "react";
import type { PlanAction } from "../../../planning/index.ts";
import { sumValues } from "../../../utils/collections.ts";
import { formatCents } from "../../../utils/money.ts";
import { usePdfLanguage } from "./PdfLanguage.ts";
import { colors, sharedStyles } from "./theme.ts";

export function ActionSection({ actions }: { actions: PlanAction[] }): ReactNode {
  const { t } = usePdfLanguage();
  const totalCents = sumValues(actions, (action) => action.savingCents);
  return (
    <>
      <View style={[sharedStyles.row, styles.banner]}>
        <Text style={[styles.bannerText, sharedStyles.fill]}>{t("planPdf.actions.title")}</Text>
        {totalCents > 0 && (
          <View style={styles.saving}>
            <Text style={styles.savingLabel}>{t("planPdf.actions.saving")}</Text>
            <Text style={styles.bannerText}>{formatCents(totalCents)}</Text>
          </View>
        )}
      </View>
      {actions.map(({ id, title, detail, savingCents }, index) => (
        <View key={id} wrap={false} style={styles.action}>
          <View style={styles.badge}>
            <Text style={styles.number}>{index + 1}</Text>
          </View>
          <View style={sharedStyles.fill}>
            <View style={[sharedStyles.row, styles.titleRow]}>
              <Text style={styles.title}>{title}</Text>
              {savingCents > 0 && (
                <Text style={styles.actionSaving}>
                  {t("planPdf.actions.actionSaving", { savingCents })}
                </Text>
              )}
            </View>
            {detail !== "" && <Text style={styles.detail}>{detail}</Text>}
          </View>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 56,
    marginBottom: 4,
    paddingHorizontal: 16,
    borderRadius: 12,
    backgroundColor: colors.primary,
  },
  bannerText: { fontSize: 18, color: colors.onPrimary },
  saving: { alignItems: "flex-end" },
  savingLabel: { fontSize: 8, color: colors.primaryContainer },
  action: {
    flexDirection: "row",
    gap: 12,
    paddingVertical: 10,
    borderBottomWidth: 0.5,
    borderBottomColor: colors.outline,
  },
  badge: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 11,
    backgroundColor: colors.secondaryContainer,
  },
  number: { fontSize: 10, fontWeight: 500 },
  titleRow: { marginTop: 3 },
  title: { flex: 1, fontSize: 12, fontWeight: 500 },
  actionSaving: { fontWeight: 500, color: colors.positive },
  detail: { marginTop: 3, fontSize: 10, lineHeight: 1.45, color: colors.muted },
});
