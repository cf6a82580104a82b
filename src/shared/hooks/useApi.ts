import { createContext } from "react";
import type { ApiClient } from "@/services/api";
import { useRequiredContext } from "./useRequiredContext";

export const ApiContext = createContext<ApiClient | null>(null);

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, "ApiContext");
}
