import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { Language } from "@/constants/i18n";
import type { ColorScheme } from "@/constants/theme";

export interface Preferences {
  colorScheme: ColorScheme | "system";
  language: Language | "system";
  areAmountsHidden: boolean;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ colorScheme: "system", language: "system", areAmountsHidden: false }),
    {
      name: "preferences",
      storage: createJSONStorage(() => AsyncStorage),
      // The app loads them before its first frame.
      skipHydration: true,
    },
  ),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
