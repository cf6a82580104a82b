import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { MonthGrid } from "../components";
import { useDateFormatter } from "../hooks";
import { ExpandableField } from "./ExpandableField";
import { useFormField, type FormFieldProps } from "./useFormField";

/** The form's value is YYYY-MM. */
export function FormMonthField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactNode {
  const formatDate = useDateFormatter();
  const { value, onChange, labels } = useFormField<Values, string>(props);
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
