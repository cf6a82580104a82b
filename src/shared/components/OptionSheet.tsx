import type { ReactNode } from "react";
import { Icon, ListRow, type ListRowProps } from "../design";
import { playSelectionHaptic } from "../utils";
import { ModalSheet, SheetRows, type ModalSheetProps } from "./ModalSheet";

interface OptionSheetProps<Value> extends Pick<
  ModalSheetProps,
  "title" | "subtitle" | "footer" | "onClose"
> {
  options: (Pick<ListRowProps, "title" | "subtitle" | "leading"> & { value: Value })[];
  selectedValue: NoInfer<Value> | undefined;
  onSelect(value: Value): void;
}

/** A single choice. Selecting closes the sheet. */
export function OptionSheet<const Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function handleSelect(value: Value): void {
    playSelectionHaptic();
    sheetProps.onClose();
    onSelect(value);
  }
  return (
    <ModalSheet {...sheetProps}>
      <SheetRows>
        {options.map(({ value, ...rowProps }) => (
          <ListRow
            key={String(value)}
            {...rowProps}
            role="radio"
            aria-checked={value === selectedValue}
            trailing={value === selectedValue && <Icon name="check" color="primary" />}
            onPress={() => handleSelect(value)}
          />
        ))}
      </SheetRows>
    </ModalSheet>
  );
}
