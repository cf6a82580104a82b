import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EntryFormSheet } from "@/features/entries";
import type { Schema } from "@/services/api";
import {
  AmountVisibilityButton,
  NoResults,
  PagedList,
  QueryBoundary,
  ScreenLayout,
} from "@/shared/components";
import { Chip, ChipGroup } from "@/shared/design";
import { getImportPath } from "../hooks/importQueries";
import {
  useImportRows,
  useSaveImportRow,
  useToggleImportRow,
  type RowFilter,
} from "../hooks/importRowQueries";
import { ConfirmImportButton } from "./ConfirmImportButton";
import { ReviewAccountCard } from "./ReviewAccountCard";
import { ReviewMenuButton } from "./ReviewMenuButton";
import { ReviewRow } from "./ReviewRow";
import { ReviewSummaryCard, type ReviewProps } from "./ReviewSummaryCard";

const FILTERS: RowFilter[] = ["all", "attention", "duplicate"];

export function ReviewStep({ statement, review }: ReviewProps): ReactNode {
  const { t } = useTranslation();
  const path = getImportPath(statement);
  const [filter, setFilter] = useState<RowFilter>("all");
  const [openForm, setOpenForm] = useState<{ row?: Schema<"ImportRow"> } | null>(null);
  const query = useImportRows(path, filter);
  const toggleRow = useToggleImportRow(path);
  const saveRow = useSaveImportRow(path, openForm?.row?.id);
  const counts = {
    all: review.rowCount,
    attention: review.attentionCount,
    duplicate: review.duplicateCount,
  };

  const header = (
    <>
      <ReviewSummaryCard statement={statement} review={review} />
      {statement.account && <ReviewAccountCard path={path} account={statement.account} />}
      <ChipGroup isScrollable>
        {FILTERS.map((option) => (
          <Chip
            key={option}
            label={`${t(`imports.review.filters.${option}`)} ${counts[option]}`}
            isSelected={option === filter}
            onPress={() => setFilter(option)}
          />
        ))}
      </ChipGroup>
    </>
  );
  return (
    <ScreenLayout
      isModal
      title={t("imports.review.title")}
      actions={
        <>
          <AmountVisibilityButton />
          <ReviewMenuButton
            statement={statement}
            review={review}
            onAddRow={() => setOpenForm({})}
          />
        </>
      }
      footer={<ConfirmImportButton path={path} selectedCount={review.selectedCount} />}
    >
      <QueryBoundary hasHero query={query}>
        {({ items }) => (
          <PagedList
            query={query}
            items={items}
            header={header}
            getKey={(row) => row.id}
            renderRow={(row) => (
              <ReviewRow
                row={row}
                onToggle={() => toggleRow.mutate(row)}
                onEdit={() => setOpenForm({ row })}
              />
            )}
            emptyState={<NoResults onClear={() => setFilter("all")} />}
          />
        )}
      </QueryBoundary>
      {openForm && (
        <EntryFormSheet
          clientId={path.clientId}
          title={t(openForm.row ? "imports.review.editRow" : "imports.review.addRow")}
          entry={openForm.row}
          defaultDate={review.lastDate}
          onSave={saveRow.mutateAsync}
          onClose={() => setOpenForm(null)}
        />
      )}
    </ScreenLayout>
  );
}
