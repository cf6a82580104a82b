import type { ReactNode } from "react";
import { ListRow, type ListRowProps } from "../design";
import { ModalSheet, SheetRows, type ModalSheetProps } from "./ModalSheet";

interface MenuSheetProps extends Pick<ModalSheetProps, "title" | "subtitle" | "onClose"> {
  /** `false` entries are skipped. */
  items: (ListRowProps | false)[];
}

/** A list of actions. Pressing one closes the sheet first, so the action can open another. */
export function MenuSheet({ items, ...sheetProps }: MenuSheetProps): ReactNode {
  function handlePress(item: ListRowProps): void {
    sheetProps.onClose();
    item.onPress?.();
  }
  return (
    <ModalSheet {...sheetProps}>
      <SheetRows>
        {items.map(
          (item) =>
            item && <ListRow key={item.title} {...item} onPress={() => handlePress(item)} />,
        )}
      </SheetRows>
    </ModalSheet>
  );
}
