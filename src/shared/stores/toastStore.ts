import { create } from "zustand";

export const useToastStore = create<{ isVisible: boolean }>(() => ({ isVisible: false }));

/** Only `ToastHost` calls it. */
export function setToastVisibility(isVisible: boolean): void {
  useToastStore.setState({ isVisible });
}
