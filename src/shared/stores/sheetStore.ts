import { create } from "zustand";

export const useSheetStore = create<{ openCount: number }>(() => ({ openCount: 0 }));

/** Only `ModalSheet` calls it. Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  useSheetStore.setState(({ openCount }) => ({ openCount: openCount + 1 }));
  return () => useSheetStore.setState(({ openCount }) => ({ openCount: openCount - 1 }));
}
