import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { SheetRows } from "@/shared/components";
import { Button, ListRow, MoneyText, Stack, Text } from "@/shared/design";
import { useDateFormatter, useMoneyFormatter } from "@/shared/hooks";

const INITIAL_ROW_COUNT = 6;

interface EntryHistoryProps {
  /** Oldest first. */
  entries: Schema<"MonthEntry">[];
  onSelect?(entry: Schema<"MonthEntry">): void;
}

/** Lists the entries newest first, each with its change from the one before. */
export function EntryHistory({ entries, onSelect }: EntryHistoryProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const formatMoney = useMoneyFormatter();
  const [isExpanded, setIsExpanded] = useState(false);

  function renderRow(entry: Schema<"MonthEntry">, index: number): ReactNode {
    const previousEntry = entries[index - 1];
    return (
      <ListRow
        key={entry.month}
        title={formatDate(entry.month, "monthLabel")}
        subtitle={
          previousEntry
            ? formatMoney(entry.amountCents - previousEntry.amountCents, { showsPlusSign: true })
            : t("tracking.firstEntry")
        }
        figure={<MoneyText cents={entry.amountCents} />}
        onPress={onSelect && (() => onSelect(entry))}
      />
    );
  }

  const rows = entries.map(renderRow).reverse();
  const visibleRows = isExpanded ? rows : rows.slice(0, INITIAL_ROW_COUNT);
  return (
    <Stack gap="sm">
      <Text role="heading" variant="title">
        {t("tracking.history")}
      </Text>
      <SheetRows>{visibleRows}</SheetRows>
      {visibleRows.length < rows.length && (
        <Button variant="text" label={t("common.showMore")} onPress={() => setIsExpanded(true)} />
      )}
    </Stack>
  );
}
