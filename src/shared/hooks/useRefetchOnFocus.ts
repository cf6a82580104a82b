import { useNavigation } from "@react-navigation/native";
import type { RefetchOptions } from "@tanstack/react-query";
import { useEffect } from "react";

/** Refetches when the user returns to a tab, for data that other people change. Tabs stay mounted. */
export function useRefetchOnFocus(refetch: (options: RefetchOptions) => Promise<unknown>): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("focus", () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
