import { useColorScheme } from "react-native";
import { COLORS_BY_SCHEME, type Colors, type ColorScheme } from "@/constants/theme";
import { createContext, use } from "react";
import { usePreferencesStore } from "../stores/preferencesStore";

export const ColorSchemeContext = createContext<ColorScheme>("light");

/** Combines the preference with the system's scheme, for the provider at the root. */
export function useResolvedColorScheme(): ColorScheme {
  const systemScheme = useColorScheme();
  const preference = usePreferencesStore((state) => state.colorScheme);
  if (preference !== "system") return preference;
  return systemScheme === "dark" ? "dark" : "light";
}

export function useColors(): Colors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}
