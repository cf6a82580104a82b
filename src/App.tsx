import { StatusBar } from "expo-status-bar";
import { useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { i18n } from "@/constants/i18n";
import { COLORS_BY_SCHEME } from "@/constants/theme";
import { endSession, SessionGate } from "@/features/auth";
import { RootNavigator } from "@/navigation/RootNavigator";
import { createApiClient } from "@/services/api";
import type { Services } from "@/services/Services";
import { ErrorBoundary } from "@/shared/components";
import {
  ApiContext,
  ColorSchemeContext,
  ServicesContext,
  useResolvedColorScheme,
} from "@/shared/hooks";
import { getSessionToken } from "@/shared/stores/sessionStore";
import { useStartup } from "./useStartup";

export function App({ services }: { services: Services }): ReactNode {
  const isReady = useStartup(services);
  const colorScheme = useResolvedColorScheme();
  const [api] = useState(() =>
    createApiClient({
      ...services,
      getToken: getSessionToken,
      getLanguage: () => i18n.language,
      onUnauthorized: () => void endSession(services, "expired"),
    }),
  );

  return (
    <GestureHandlerRootView
      style={{ flex: 1, backgroundColor: COLORS_BY_SCHEME[colorScheme].background }}
    >
      <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
      <SafeAreaProvider>
        <KeyboardProvider>
          <ColorSchemeContext value={colorScheme}>
            <ServicesContext value={services}>
              <ApiContext value={api}>
                {isReady && (
                  <ErrorBoundary>
                    <SessionGate>
                      <RootNavigator />
                    </SessionGate>
                  </ErrorBoundary>
                )}
              </ApiContext>
            </ServicesContext>
          </ColorSchemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
