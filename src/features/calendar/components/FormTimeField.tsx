import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/shared/design";
import { ExpandableField, useFormField, type FormFieldProps } from "@/shared/forms";
import { ChoiceGrid } from "./ChoiceGrid";

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, "0")).map(
  (value) => ({ value, label: value }),
);
const MINUTES = ["00", "15", "30", "45"];

/** The form's value is HH:mm. Choosing the minutes closes the picker. */
export function FormTimeField<Values extends FieldValues>(
  props: FormFieldProps<Values>,
): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, labels } = useFormField<Values, string>(props);
  const [hour = "", minute = ""] = value.split(":");
  return (
    <ExpandableField
      {...labels}
      valueText={value}
      renderPicker={(collapsePicker) => (
        <>
          <ChoiceGrid
            label={t("calendar.hour")}
            columnCount={6}
            options={HOUR_OPTIONS}
            value={hour}
            onChange={(newHour) => onChange(`${newHour}:${minute}`)}
          />
          <SegmentedControl
            label={t("calendar.minute")}
            value={value}
            options={MINUTES.map((option) => ({
              value: `${hour}:${option}`,
              label: `${hour}:${option}`,
            }))}
            onChange={(time) => {
              onChange(time);
              collapsePicker();
            }}
          />
        </>
      )}
    />
  );
}
