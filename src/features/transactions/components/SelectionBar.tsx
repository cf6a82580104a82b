import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { CategorySheet, useAssignCategory } from "@/features/review";
import { Button, IconButton, Row, Text } from "@/shared/design";
import { useBackButton, useColors } from "@/shared/hooks";
import { showToast } from "@/shared/utils";

interface SelectionBarProps {
  clientId: string;
  selectedIds: string[];
  onClose(): void;
}

export function SelectionBar({ clientId, selectedIds, onClose }: SelectionBarProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const assignCategory = useAssignCategory(clientId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = selectedIds.length;
  useBackButton(onClose, useIsFocused());

  async function handleSave(categoryId: string): Promise<void> {
    await assignCategory.mutateAsync({ transactionIds: selectedIds, categoryId });
    showToast(t("review.updated", { count }));
    onClose();
  }

  return (
    <Row
      canWrap
      justify="flex-end"
      gap="xs"
      style={[styles.bar, { backgroundColor: colors.secondaryContainer }]}
    >
      <IconButton icon="close" label={t("transactions.cancelSelection")} onPress={onClose} />
      <Text variant="button" style={styles.count}>
        {t("transactions.selectedCount", { count })}
      </Text>
      <Button
        requiresConnection
        label={t("transactions.changeCategory")}
        isDisabled={count === 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CategorySheet
          clientId={clientId}
          title={t("transactions.count", { count })}
          isInflow={false}
          onSave={handleSave}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.sm, paddingRight: spacing.lg },
  count: { flexGrow: 1 },
});
