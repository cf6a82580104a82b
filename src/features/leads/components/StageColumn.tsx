import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { radius, sizes, spacing } from "@/constants/theme";
import { Text } from "@/shared/design";
import { useColors, useRefreshControl } from "@/shared/hooks";
import type { Lead, LeadStage } from "../utils/leads";

export const COLUMN_PADDING = spacing.sm;

interface StageColumnProps {
  stage: LeadStage;
  leads: Lead[];
  width: number;
  isDropTarget: boolean;
  renderCard(lead: Lead): ReactNode;
  onRefresh(): Promise<unknown>;
}

export function StageColumn({
  stage,
  leads,
  width,
  isDropTarget,
  renderCard,
  onRefresh,
}: StageColumnProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const refreshControl = useRefreshControl(onRefresh);
  const title = t(`leads.stages.${stage}`);
  const backgroundColor = isDropTarget ? colors.secondaryContainer : colors.surfaceContainerHigh;
  return (
    <View role="group" aria-label={title} style={[styles.column, { width, backgroundColor }]}>
      <Text role="heading" variant="title" style={styles.title}>
        {title}{" "}
        <Text variant="row" color="onSurfaceVariant">
          {leads.length}
        </Text>
      </Text>
      <FlashList
        data={leads}
        keyExtractor={(lead) => lead.id}
        renderItem={({ item }) => <View style={styles.card}>{renderCard(item)}</View>}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <Text color="onSurfaceVariant" align="center" style={styles.emptyText}>
            {t(`leads.emptyStages.${stage}`)}
          </Text>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { borderRadius: radius.card, overflow: "hidden" },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: { paddingBottom: sizes.floatingButtonClearance },
  card: { paddingHorizontal: COLUMN_PADDING, paddingBottom: spacing.sm },
  emptyText: { padding: spacing.xxxl },
});
