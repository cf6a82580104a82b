import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { MonthGrid } from "../components";
import { useDateFormatter } from "../hooks";
import { ExpandableField } from "./ExpandableField";
import { useFormField, type FormFieldProps } from "./useFormField";

/** The form's value is YYYY-MM. */
export function FormMonthField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const errorMessages = { out_of_range: t("errors.input.futureMonth") };
  const formatDate = useDateFormatter();
  const { value, onChange, labels } = useFormField<Values, string>({ errorMessages, ...props });
  return (
    <ExpandableField
      {...labels}
      valueText={formatDate(value, "monthLabel")}
      renderPicker={(collapsePicker) => (
        <MonthGrid
          month={value}
          onChange={(month) => {
            onChange(month);
            collapsePicker();
          }}
        />
      )}
    />
  );
}
