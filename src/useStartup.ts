// Fonts are imported by path, because the packages' indexes bundle every weight and icon set.
import { GoogleSansFlex_400Regular } from "@expo-google-fonts/google-sans-flex/400Regular";
import { GoogleSansFlex_500Medium } from "@expo-google-fonts/google-sans-flex/500Medium";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import { hide as hideSplashScreen, preventAutoHideAsync } from "expo-splash-screen";
import { useEffect, useLayoutEffect, useState } from "react";
import { i18n } from "@/constants/i18n";
import { restoreSession } from "@/features/auth";
import type { Services } from "@/services/Services";
import { monitorConnection } from "@/shared/query/connection";
import { usePreferencesStore } from "@/shared/stores/preferencesStore";

// Expo requires this call before the first render.
void preventAutoHideAsync();

function useLanguagePreference(): void {
  const preference = usePreferencesStore((state) => state.language);
  const deviceLanguage = useLocales()[0].languageCode === "pt" ? "pt-BR" : "en";
  const language = preference === "system" ? deviceLanguage : preference;
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);
}

/** Loads fonts, preferences and the stored session behind the splash screen. Returns true once they are ready. */
export function useStartup(services: Services): boolean {
  const [areFontsLoaded, fontError] = useFonts({
    GoogleSansFlex_400Regular,
    GoogleSansFlex_500Medium,
    ...MaterialCommunityIcons.font,
  });
  const [isStateRestored, setIsStateRestored] = useState(false);
  const isReady = (areFontsLoaded || fontError !== null) && isStateRestored;

  useLanguagePreference();
  useEffect(() => monitorConnection(services), [services]);
  useEffect(() => {
    void Promise.allSettled([
      usePreferencesStore.persist.rehydrate(),
      restoreSession(services),
    ]).then(() => setIsStateRestored(true));
  }, [services]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return isReady;
}
