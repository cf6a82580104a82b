import type { ReactNode } from "react";
import { playSelectionHaptic } from "../utils";
import { IconButton } from "./IconButton";
import type { ActionProps } from "./Touchable";

interface CheckboxProps extends Omit<ActionProps, "onPress"> {
  /** Read by screen readers. */
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({ isChecked, onChange, ...buttonProps }: CheckboxProps): ReactNode {
  return (
    <IconButton
      {...buttonProps}
      role="checkbox"
      aria-checked={isChecked}
      icon={isChecked ? "checkbox-marked" : "checkbox-blank-outline"}
      color={isChecked ? "primary" : "outline"}
      onPress={() => {
        playSelectionHaptic();
        onChange(!isChecked);
      }}
    />
  );
}
