import { useNavigation } from "@react-navigation/native";
import type { RefetchOptions } from "@tanstack/react-query";
import { useEffect } from "react";

/** Refetches when the user returns to a screen, which stayed mounted while other people changed its data. */
export function useRefetchOnFocus(refetch: (options: RefetchOptions) => Promise<unknown>): void {
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener("focus", () => void refetch({ cancelRefetch: false })),
    [navigation, refetch],
  );
}
