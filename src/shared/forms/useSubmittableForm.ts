import { useRef } from "react";
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from "react-hook-form";
import { i18n } from "@/constants/i18n";
import { ApiError } from "@/services/api";
import { describeError, playSuccessHaptic } from "../utils";

export interface SubmittableForm<Values extends FieldValues> extends Pick<
  UseFormReturn<Values>,
  "control" | "setFocus" | "setValue"
> {
  submitForm(): Promise<void>;
}

interface FormOptions<Values extends FieldValues> {
  defaultValues: DefaultValues<Values>;
  onSubmit(values: Values): Promise<unknown>;
}

/**
 * The app checks only that required fields are filled. The server owns every other rule, and its
 * field errors appear beside the fields of the same name. Typed values survive any failure.
 */
export function useSubmittableForm<Values extends FieldValues>({
  defaultValues,
  onSubmit,
}: FormOptions<Values>): SubmittableForm<Values> {
  const { control, handleSubmit, setError, setFocus, setValue } = useForm<Values>({
    defaultValues,
  });
  const isSubmittingRef = useRef(false);

  function showError(error: unknown, values: Values): void {
    const fieldErrors = Object.entries(error instanceof ApiError ? error.fieldErrors : {}).filter(
      ([name]) => name in values,
    );
    for (const [index, [name, code]] of fieldErrors.entries()) {
      setError(
        name as FieldPath<Values>,
        { type: code, message: i18n.t([`errors.field.${code}`, "errors.field.invalid"]) },
        // Focus brings a field that is scrolled away into view.
        { shouldFocus: index === 0 },
      );
    }
    if (fieldErrors.length === 0) setError("root", { message: describeError(error) });
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    await handleSubmit((values) =>
      onSubmit(values).then(playSuccessHaptic, (error) => showError(error, values)),
    )();
    isSubmittingRef.current = false;
  }

  return { control, setFocus, setValue, submitForm };
}
