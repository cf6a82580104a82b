import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { FormMoneyField, FormMonthField, FormSheet, useSubmittableForm } from "@/shared/forms";
import { useDateFormatter } from "@/shared/hooks";
import { showToast } from "@/shared/utils";
import { useDeleteEntry, useSaveEntry } from "../hooks/recordQueries";
import type { RecordSheetOptions, TrackedRecord } from "../types";

interface MonthEntrySheetProps<Item> {
  options: RecordSheetOptions<Item>;
  record: Item;
  /** The entry to edit. Without it, the user also chooses the month. */
  entry?: Schema<"MonthEntry">;
  onClose(): void;
}

export function MonthEntrySheet<Item extends TrackedRecord>({
  options,
  record,
  entry,
  onClose,
}: MonthEntrySheetProps<Item>): ReactNode {
  const { resource } = options;
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const saveEntry = useSaveEntry(options, record.id);
  const deleteEntry = useDeleteEntry(options, record.id);
  const form = useSubmittableForm<Schema<"MonthEntry">>({
    defaultValues: { month: entry?.month ?? options.entryMonth, amountCents: entry?.amountCents },
    async onSubmit(fields) {
      await saveEntry.mutateAsync(fields);
      showToast(t("common.saved"));
      onClose();
    },
  });
  const deletion = entry && {
    title: t("common.deleteQuestion", { name: formatDate(entry.month, "month") }),
    message: t("tracking.deleteEntryMessage"),
    confirmLabel: t("tracking.deleteEntry"),
    onConfirm: () => deleteEntry.mutateAsync(entry.month),
  };
  return (
    <FormSheet
      form={form}
      title={entry ? formatDate(entry.month, "monthLabel") : t(`${resource}.update`)}
      subtitle={options.getName(record)}
      // The server refuses to delete a record's only entry.
      deletion={record.entries.length > 1 ? deletion : undefined}
      onClose={onClose}
    >
      {!entry && (
        <FormMonthField
          form={form}
          name="month"
          label={t("tracking.month")}
          hint={t("tracking.monthHint")}
        />
      )}
      <FormMoneyField
        form={form}
        name="amountCents"
        label={t(`${resource}.amount`)}
        hint={t(`${resource}.amountHint`)}
      />
    </FormSheet>
  );
}
