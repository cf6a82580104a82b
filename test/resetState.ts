import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { useMonthStore } from "@/shared/stores/monthStore";
import { usePreferencesStore } from "@/shared/stores/preferencesStore";
import { useSessionStore } from "@/shared/stores/sessionStore";

const START_TIME = Date.now();

beforeEach(async () => {
  jest.clearAllMocks();
  jest.setSystemTime(START_TIME);
  for (const store of [useMonthStore, usePreferencesStore, useSessionStore])
    store.setState(store.getInitialState(), true);
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
});
