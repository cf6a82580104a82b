import type { ReactNode } from "react";
import { useWatch, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField } from "../design";
import { formatCents, parseTypedCents } from "../utils";
import { getReturnKeyProps, useFormField, type FormInputProps } from "./useFormField";

/** The form's value is non-negative cents, or null while the field is empty. */
export function FormMoneyField<Values extends FieldValues>(
  props: FormInputProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const isZero = useWatch({ control: props.form.control, name: props.name }) === 0;
  const errorMessages = {
    out_of_range: t(isZero ? "errors.input.zeroAmount" : "errors.input.highAmount"),
  };
  const {
    value = null,
    onChange,
    inputRef,
    labels,
  } = useFormField<Values, number | null | undefined>({ errorMessages, ...props });
  return (
    <TextField
      {...labels}
      {...getReturnKeyProps(props)}
      ref={inputRef}
      inputMode="numeric"
      placeholder={formatCents(0)}
      value={value === null ? "" : formatCents(value)}
      onChangeText={(text) => onChange(parseTypedCents(text))}
    />
  );
}
