import { useController, type FieldPath, type FieldValues, type RefCallBack } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import type { FieldLabels } from "../design";
import type { SubmittableForm } from "./useSubmittableForm";

export interface FormFieldProps<Values extends FieldValues> {
  form: SubmittableForm<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** Replaces the general message of these field error codes. */
  errorMessages?: Record<string, string>;
}

export interface FormInputProps<Values extends FieldValues> extends FormFieldProps<Values> {
  /** The field that the return key focuses. Without it, the key submits the form. */
  nextField?: FieldPath<Values>;
}

interface FormField<Value> {
  value: Value;
  onChange(value: Value): void;
  inputRef: RefCallBack;
  labels: FieldLabels;
}

export function useFormField<Values extends FieldValues, Value>({
  form,
  name,
  label,
  hint,
  isOptional,
  errorMessages,
}: FormFieldProps<Values>): FormField<Value> {
  const { t } = useTranslation();
  const {
    field,
    fieldState: { error },
  } = useController({
    control: form.control,
    name,
    rules: {
      validate: (value) =>
        isOptional || String(value ?? "").trim() !== "" || t("errors.field.required"),
    },
  });
  return {
    value: field.value,
    onChange: field.onChange,
    inputRef: field.ref,
    labels: {
      label: isOptional ? t("common.optionalLabel", { label }) : label,
      hint,
      error: error && (errorMessages?.[error.type] ?? error.message),
    },
  };
}

export function getReturnKeyProps<Values extends FieldValues>({
  form,
  nextField,
}: FormInputProps<Values>): TextInputProps {
  return nextField
    ? {
        returnKeyType: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => form.setFocus(nextField),
      }
    : { returnKeyType: "done", onSubmitEditing: form.submitForm };
}
