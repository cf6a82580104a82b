import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateGrid } from "../components";
import { Button } from "../design";
import { useDateFormatter } from "../hooks";
import { ExpandableField } from "./ExpandableField";
import { useFormField, type FormFieldProps } from "./useFormField";

/** The form's value is YYYY-MM-DD, or null for no date. */
export function FormDateField<Values extends FieldValues>({
  minDate,
  ...props
}: FormFieldProps<Values> & { minDate?: string }): ReactNode {
  const { t } = useTranslation();
  const formatDate = useDateFormatter();
  const { value, onChange, labels } = useFormField<Values, string | null>(props);

  function renderPicker(collapsePicker: () => void): ReactNode {
    function selectDate(date: string | null): void {
      onChange(date);
      collapsePicker();
    }
    return (
      <>
        <DateGrid date={value} minDate={minDate} onChange={selectDate} />
        {props.isOptional && (
          <Button variant="text" label={t("common.noDate")} onPress={() => selectDate(null)} />
        )}
      </>
    );
  }

  return (
    <ExpandableField
      {...labels}
      valueText={value ? formatDate(value, "date") : t("common.noDate")}
      renderPicker={renderPicker}
    />
  );
}
