import { createContext, use, useId, type InputHTMLAttributes, type ReactNode } from "react";
import { CSRF_FIELD_NAME } from "../csrf.ts";
import { MAX_INPUT_LENGTH } from "../formBody.ts";
import { usePage } from "../PageContext.ts";
import type { FormState } from "../submitForm.ts";

const EMPTY_STATE: FormState = { values: {} };
const FormContext = createContext(EMPTY_STATE);

interface FormProps {
  /** Defaults to the current URL. */
  action?: string;
  state?: FormState;
  hasFiles?: boolean;
  submitLabel: string;
  submitVariant?: "filled" | "tonal" | "text" | "danger";
  children?: ReactNode;
}

export function Form({
  action,
  state = EMPTY_STATE,
  hasFiles,
  submitLabel,
  submitVariant = "filled",
  children,
}: FormProps): ReactNode {
  const { csrfToken } = usePage();
  return (
    <form
      method="post"
      action={action}
      encType={hasFiles ? "multipart/form-data" : undefined}
      noValidate
    >
      <input type="hidden" name={CSRF_FIELD_NAME} value={csrfToken} />
      <FormContext value={state}>{children}</FormContext>
      <button className={`button ${submitVariant}`}>{submitLabel}</button>
    </form>
  );
}

interface FieldBinding {
  attributes: { id: string; name: string; "aria-invalid": boolean; "aria-describedby"?: string };
  value: string;
  /** The field's error, or else its hint. */
  message: ReactNode;
}

/** `inputType` selects a variant of the error text, such as `too_long_file`. */
export function useField(name: string, hint?: string, inputType?: string): FieldBinding {
  const { t } = usePage();
  const { values, fieldErrors } = use(FormContext);
  const id = useId();
  const errorCode = fieldErrors?.[name];
  const text = errorCode ? t(`website.fieldErrors.${errorCode}`, { context: inputType }) : hint;
  const value = values[name];
  return {
    attributes: {
      id,
      name,
      "aria-invalid": Boolean(errorCode),
      "aria-describedby": text && `${id}-message`,
    },
    value: typeof value === "string" ? value : "",
    message: text && (
      <small
        id={`${id}-message`}
        className={errorCode ? "error" : "muted"}
        role={errorCode && "alert"}
      >
        {text}
      </small>
    ),
  };
}

interface FieldProps {
  name: string;
  label: string;
  hint?: string;
}

export function TextField({
  name,
  label,
  hint,
  ...inputProps
}: FieldProps & InputHTMLAttributes<HTMLInputElement>): ReactNode {
  const { attributes, value, message } = useField(name, hint, inputProps.type);
  return (
    <div className="field">
      <label htmlFor={attributes.id}>{label}</label>
      <input
        {...attributes}
        maxLength={inputProps.type === "file" ? undefined : MAX_INPUT_LENGTH}
        defaultValue={
          inputProps.type === "password" || inputProps.type === "file" ? undefined : value
        }
        {...inputProps}
      />
      {message}
    </div>
  );
}

export function SelectField({
  name,
  label,
  hint,
  options,
}: FieldProps & { options: { value: string; label: string }[] }): ReactNode {
  const { attributes, value, message } = useField(name, hint);
  return (
    <div className="field">
      <label htmlFor={attributes.id}>{label}</label>
      <select {...attributes} defaultValue={value}>
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      {message}
    </div>
  );
}

export function CheckboxField({ name, label }: FieldProps): ReactNode {
  const { attributes, value, message } = useField(name);
  return (
    <div className="field">
      <label className="checkbox">
        <input {...attributes} type="checkbox" defaultChecked={value === "on"} />
        {label}
      </label>
      {message}
    </div>
  );
}
