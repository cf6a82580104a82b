import Constants from "expo-constants";

export function getApiUrl(): string {
  const apiUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
  if (!apiUrl) throw new Error("API_URL must be set when the app is built");
  return apiUrl.replace(/\/+$/, "");
}

export function getAppVersion(): string {
  return Constants.expoConfig?.version ?? "";
}

export function getSentryDsn(): string | undefined {
  return Constants.expoConfig?.extra?.sentryDsn;
}
