import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { spacing } from "@/constants/theme";
import { BankText } from "@/features/review";
import type { Schema } from "@/services/api";
import { Card, ListRow, MoneyText, Notice, Stack, StatGroup } from "@/shared/design";
import { usePeriodFormatter, useMoneyFormatter } from "@/shared/hooks";
import { FileAvatar } from "./FileAvatar";

export interface ReviewProps {
  statement: Schema<"Import">;
  review: Schema<"ImportReview">;
}

function TotalCheckNotice({
  kind,
  expectedCents,
  actualCents,
}: NonNullable<Schema<"ImportReview">["totalCheck"]>): ReactNode {
  const { t } = useTranslation();
  const formatMoney = useMoneyFormatter();
  if (expectedCents === actualCents)
    return <Notice tone="positive" message={t(`imports.review.match.${kind}`)} />;
  const amounts = {
    expected: formatMoney(expectedCents),
    difference: formatMoney(Math.abs(expectedCents - actualCents)),
  };
  return <Notice tone="warning" message={t(`imports.review.mismatch.${kind}`, amounts)} />;
}

export function ReviewSummaryCard({ statement, review }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormatter();
  // The total check has its own notice, which follows the user's corrections.
  const warnings = statement.warnings.filter((warning) => warning !== "total_mismatch");
  return (
    <Card isList>
      <ListRow
        leading={<FileAvatar fileType={statement.fileType} />}
        title={statement.fileName}
        subtitle={formatPeriod(review, "date")}
      />
      <Stack gap="sm" style={styles.details}>
        <StatGroup
          stats={[
            { label: t("imports.review.toSave"), value: review.selectedCount },
            { label: t("imports.review.filters.duplicate"), value: review.duplicateCount },
            {
              label: t("imports.review.total"),
              value: <MoneyText cents={review.selectedTotalCents} meaning="flow" />,
            },
          ]}
        />
        {review.totalCheck && <TotalCheckNotice {...review.totalCheck} />}
        {warnings.map((warning) => (
          <Notice key={warning} tone="warning" message={t(`imports.review.warnings.${warning}`)} />
        ))}
        {review.unreadLines.length > 0 && <BankText text={review.unreadLines.join("\n")} />}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  details: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
