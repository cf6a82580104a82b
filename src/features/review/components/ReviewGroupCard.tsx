import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { CategoryAvatar, CategoryChips } from "@/features/categories";
import type { Schema } from "@/services/api";
import { Button, Card, ListRow, MoneyText, Stack } from "@/shared/design";
import { useDateFormatter } from "@/shared/hooks";
import { playSuccessHaptic, showErrorToast, showToast } from "@/shared/utils";
import { useAssignCategory } from "../hooks/reviewQueries";
import { BankText } from "./BankText";

interface ReviewGroupCardProps {
  clientId: string;
  group: Schema<"ReviewGroup">;
  savesRule: boolean;
  /** Opens a sheet to correct the choice just made. */
  onCorrect(): void;
}

/** One merchant's transactions. One tap on a chip categorizes them all. */
export function ReviewGroupCard({
  clientId,
  group,
  savesRule,
  onCorrect,
}: ReviewGroupCardProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const assignCategory = useAssignCategory(clientId);
  const { category, transactionIds, transactionCount: count } = group;

  function handleSaved(): void {
    playSuccessHaptic();
    showToast(t("review.updated", { count }), { label: t("common.change"), onPress: onCorrect });
  }

  function handleSelect(categoryId: string): void {
    assignCategory
      .mutateAsync({ transactionIds, categoryId, savesRule })
      .then(handleSaved, showErrorToast);
  }

  return (
    <Card isList style={styles.card}>
      <ListRow
        leading={<CategoryAvatar category={category} />}
        title={group.merchantName}
        subtitle={`${t("transactions.count", { count })} · ${formatDate(group.lastDate, "day")}`}
        figure={<MoneyText cents={group.totalCents} meaning="flow" />}
      />
      <Stack style={styles.choices}>
        <BankText text={group.description} />
        {category.key !== "uncategorized" && (
          <Button
            requiresConnection
            variant="tonal"
            icon="check"
            label={t("review.confirmSuggestion", { name: category.name })}
            onPress={() => handleSelect(category.id)}
          />
        )}
        <CategoryChips
          clientId={clientId}
          isInflow={group.isInflow}
          selectedId={assignCategory.isError ? undefined : assignCategory.variables?.categoryId}
          onSelect={handleSelect}
        />
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
  choices: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
