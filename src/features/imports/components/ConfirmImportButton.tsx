import { useIsMutating } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, Notice } from "@/shared/design";
import { useOpenClientSection } from "@/shared/hooks";
import { describeError, playSuccessHaptic, showErrorToast, showToast } from "@/shared/utils";
import { useConfirmImport, useDeleteImport, type ImportPath } from "../hooks/importQueries";
import { ROW_SELECTION_KEY } from "../hooks/importRowQueries";

/** Saves the selected rows, then opens the file's month. */
export function ConfirmImportButton({
  path,
  selectedCount,
}: {
  path: ImportPath;
  selectedCount: number;
}): ReactNode {
  const { t } = useTranslation();
  const openClientSection = useOpenClientSection();
  const confirmImport = useConfirmImport(path);
  const deleteImport = useDeleteImport();
  const isSelectionChanging = useIsMutating({ mutationKey: ROW_SELECTION_KEY }) > 0;

  function undoImport(): void {
    deleteImport.mutateAsync(path).then(() => showToast(t("imports.undo.result")), showErrorToast);
  }

  function handleConfirmed({
    savedRowCount,
    month,
  }: {
    savedRowCount: number;
    month: string;
  }): void {
    playSuccessHaptic();
    showToast(
      t("imports.saved", { count: savedRowCount }),
      savedRowCount > 0 ? { label: t("common.undo"), onPress: undoImport } : undefined,
    );
    openClientSection(path.clientId, "Overview", month);
  }

  return (
    <>
      {confirmImport.error && (
        <Notice tone="negative" message={describeError(confirmImport.error)} />
      )}
      <Button
        requiresConnection
        label={t("imports.review.save", { count: selectedCount })}
        isDisabled={isSelectionChanging}
        isLoading={confirmImport.isPending}
        onPress={() => confirmImport.mutate(selectedCount, { onSuccess: handleConfirmed })}
      />
    </>
  );
}
