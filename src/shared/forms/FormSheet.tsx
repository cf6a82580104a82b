import { useState, type ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ConfirmSheet, ModalSheet, type Confirmation, type ModalSheetProps } from "../components";
import { Button, IconButton, Text } from "../design";
import { showToast } from "../utils";
import { SubmitButton } from "./SubmitButton";
import type { SubmittableForm } from "./useSubmittableForm";

interface FormSheetProps<Values extends FieldValues> extends Pick<
  ModalSheetProps,
  "title" | "subtitle" | "onClose" | "children"
> {
  form: SubmittableForm<Values>;
  /** "Save" by default. */
  submitLabel?: string;
  /** Adds a delete button that asks for this confirmation. The sheet closes after `onConfirm`. */
  deletion?: Confirmation;
}

/** A form in a sheet. Leaving it with changes asks first. */
export function FormSheet<Values extends FieldValues>({
  form,
  submitLabel,
  deletion,
  ...sheetProps
}: FormSheetProps<Values>): ReactNode {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const [question, setQuestion] = useState<"discard" | "delete" | null>(null);

  async function handleDelete(): Promise<void> {
    await deletion?.onConfirm();
    showToast(t("common.deleted"));
    sheetProps.onClose();
  }

  if (deletion && question === "delete")
    return (
      <ConfirmSheet {...deletion} onConfirm={handleDelete} onClose={() => setQuestion(null)} />
    );

  const discardQuestion = (
    <>
      <Text role="alert" variant="title" align="center">
        {t("common.discardQuestion")}
      </Text>
      <Button label={t("common.keepEditing")} onPress={() => setQuestion(null)} />
      <Button variant="dangerText" label={t("common.discard")} onPress={sheetProps.onClose} />
    </>
  );
  return (
    <ModalSheet
      {...sheetProps}
      actions={
        deletion && (
          <IconButton
            requiresConnection
            icon="trash-can-outline"
            label={deletion.confirmLabel}
            onPress={() => setQuestion("delete")}
          />
        )
      }
      footer={
        question === "discard" ? (
          discardQuestion
        ) : (
          <SubmitButton form={form} label={submitLabel ?? t("common.save")} />
        )
      }
      onCloseAttempt={isDirty ? () => setQuestion("discard") : undefined}
    />
  );
}
