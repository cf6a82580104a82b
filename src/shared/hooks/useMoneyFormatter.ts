import { usePreferencesStore } from "../stores/preferencesStore";
import { formatCents, HIDDEN_AMOUNT } from "../utils/money";

/** `formatCents` that honours "hide amounts". Use it for amounts inside sentences and accessibility labels. */
export function useMoneyFormatter(): typeof formatCents {
  const areAmountsHidden = usePreferencesStore((state) => state.areAmountsHidden);
  return areAmountsHidden ? () => HIDDEN_AMOUNT : formatCents;
}
