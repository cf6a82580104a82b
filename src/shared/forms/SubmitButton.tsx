import type { ReactNode } from "react";
import { useFormState, type FieldValues } from "react-hook-form";
import { Button, Notice } from "../design";
import type { SubmittableForm } from "./useSubmittableForm";

interface SubmitButtonProps<Values extends FieldValues> {
  form: SubmittableForm<Values>;
  label: string;
  /** Stays enabled offline, for a screen that has no offline banner to explain a disabled button. */
  isAlwaysEnabled?: boolean;
}

/** The form's button, under the error that belongs to no field. */
export function SubmitButton<Values extends FieldValues>({
  form,
  label,
  isAlwaysEnabled,
}: SubmitButtonProps<Values>): ReactNode {
  const { errors, isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      {errors.root?.message !== undefined && (
        <Notice tone="negative" message={errors.root.message} />
      )}
      <Button
        label={label}
        requiresConnection={!isAlwaysEnabled}
        isLoading={isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
