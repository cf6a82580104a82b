import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Schema } from "@/services/api";
import { FormSheet, FormTextField, useSubmittableForm } from "@/shared/forms";
import { showToast } from "@/shared/utils";
import { useDeleteNote, useSaveNote, type NoteFields } from "../hooks/noteQueries";

interface NoteFormSheetProps {
  clientId: string;
  /** The note to edit. Without it, the sheet adds one. */
  note?: Schema<"Note">;
  onClose(): void;
}

export function NoteFormSheet({ clientId, note, onClose }: NoteFormSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveNote = useSaveNote(clientId, note?.id);
  const deleteNote = useDeleteNote(clientId);
  const form = useSubmittableForm<NoteFields>({
    defaultValues: { text: note?.text ?? "" },
    async onSubmit(fields) {
      await saveNote.mutateAsync(fields);
      showToast(t("notes.saved"));
      onClose();
    },
  });
  const deletion = note && {
    title: t("notes.deleteQuestion"),
    message: t("notes.deleteMessage"),
    confirmLabel: t("notes.delete"),
    onConfirm: () => deleteNote.mutateAsync(note.id),
  };
  return (
    <FormSheet
      form={form}
      title={t(note ? "notes.edit" : "notes.add")}
      deletion={deletion}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="text"
        kind="multiline"
        label={t("notes.text")}
        hint={t("notes.privacy")}
      />
    </FormSheet>
  );
}
