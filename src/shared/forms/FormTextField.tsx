import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { TextField, type TextFieldProps } from "../design";
import { maskCpf, maskPhone } from "../utils";
import { getReturnKeyProps, useFormField, type FormInputProps } from "./useFormField";

const INPUT_PROPS_BY_KIND = {
  text: { autoCapitalize: "sentences" },
  multiline: { multiline: true, returnKeyType: "default", onSubmitEditing: undefined },
  name: { autoCapitalize: "words", autoComplete: "name", autoCorrect: false },
  email: { inputMode: "email", autoCapitalize: "none", autoComplete: "email", autoCorrect: false },
  phone: { inputMode: "tel", autoComplete: "tel" },
  cpf: { inputMode: "numeric" },
  decimal: { inputMode: "decimal" },
  password: { isPassword: true, autoComplete: "current-password" },
  secret: { isPassword: true, autoComplete: "off" },
} satisfies Record<string, Partial<TextFieldProps>>;

type TextKind = keyof typeof INPUT_PROPS_BY_KIND;

const MASK_BY_KIND: Partial<Record<TextKind, (text: string) => string>> = {
  phone: maskPhone,
  cpf: maskCpf,
};

interface FormTextFieldProps<Values extends FieldValues> extends FormInputProps<Values> {
  /** Selects the keyboard, the autofill hint and the mask. */
  kind?: TextKind;
  placeholder?: string;
}

export function FormTextField<Values extends FieldValues>({
  kind = "text",
  placeholder,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { t } = useTranslation();
  const errorMessages =
    kind === "cpf" || kind === "decimal" ? { invalid: t(`errors.input.${kind}`) } : undefined;
  const { value, onChange, inputRef, labels } = useFormField<Values, string>({
    errorMessages,
    ...props,
  });
  const maskText = MASK_BY_KIND[kind] ?? String;
  return (
    <TextField
      {...labels}
      {...getReturnKeyProps(props)}
      {...INPUT_PROPS_BY_KIND[kind]}
      ref={inputRef}
      placeholder={placeholder}
      value={maskText(value)}
      onChangeText={(text) => onChange(maskText(text))}
    />
  );
}
