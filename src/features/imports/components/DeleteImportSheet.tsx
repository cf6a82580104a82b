import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { ConfirmSheet } from "@/shared/components";
import { showToast } from "@/shared/utils";
import { getImportPath, useDeleteImport } from "../hooks/importQueries";

interface DeleteImportSheetProps {
  statement: Schema<"Import">;
  onDeleted(): void;
  onClose(): void;
}

/** Confirms undoing a saved import, or discarding any other. */
export function DeleteImportSheet({
  statement,
  onDeleted,
  onClose,
}: DeleteImportSheetProps): ReactNode {
  const { t } = useTranslation();
  const deleteImport = useDeleteImport();
  const operation = statement.status === "done" ? "undo" : "discard";

  async function handleConfirm(): Promise<void> {
    await deleteImport.mutateAsync(getImportPath(statement));
    showToast(t(`imports.${operation}.result`));
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={t(`imports.${operation}.question`)}
      message={t(`imports.${operation}.message`, { fileName: statement.fileName })}
      confirmLabel={t(`imports.${operation}.action`)}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
