import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { showToast } from "@/shared/utils";
import { useDeleteRecord, useSaveRecord } from "../hooks/recordQueries";
import type { RecordFields, RecordSheetOptions, TrackedRecord } from "../types";

interface RecordEditorProps<Item> {
  options: RecordSheetOptions<Item>;
  record?: Item;
  onClose(): void;
}

/** Connects a resource's form to the requests that save and delete its record. */
export function RecordEditor<Item extends TrackedRecord>({
  options,
  record,
  onClose,
}: RecordEditorProps<Item>): ReactNode {
  const { resource, entryMonth, getName, Form } = options;
  const { t } = useTranslation();
  const saveRecord = useSaveRecord(options, record?.id);
  const deleteRecord = useDeleteRecord(options);

  async function handleSave(fields: RecordFields): Promise<void> {
    await saveRecord.mutateAsync(fields);
    showToast(t("common.saved"));
    onClose();
  }

  const title = t(record ? `${resource}.edit` : `${resource}.add`);
  const deletion = record && {
    title: t("common.deleteQuestion", { name: getName(record) }),
    message: t("tracking.deleteMessage"),
    confirmLabel: t(`${resource}.delete`),
    onConfirm: () => deleteRecord.mutateAsync(record.id),
  };
  return (
    <Form
      record={record}
      entryMonth={entryMonth}
      sheetProps={{ title, deletion, onClose }}
      onSave={handleSave}
    />
  );
}
