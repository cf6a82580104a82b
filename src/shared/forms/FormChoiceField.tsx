import type { ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { Chip, ChipGroup, FieldFrame, SegmentedControl, type IconName } from "../design";
import { useFormField, type FormFieldProps } from "./useFormField";

interface FormChoiceFieldProps<Values extends FieldValues> extends FormFieldProps<Values> {
  options: { value: unknown; label: string; icon?: IconName }[];
  /** A segmented control in place of chips, for two or three short options. */
  isSegmented?: boolean;
}

export function FormChoiceField<Values extends FieldValues>({
  options,
  isSegmented,
  ...props
}: FormChoiceFieldProps<Values>): ReactNode {
  const { value, onChange, labels } = useFormField(props);
  return (
    <FieldFrame {...labels}>
      {isSegmented ? (
        <SegmentedControl
          label={labels.label}
          options={options}
          value={value}
          onChange={onChange}
        />
      ) : (
        <ChipGroup>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </ChipGroup>
      )}
    </FieldFrame>
  );
}
