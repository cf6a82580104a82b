import { usePreferencesStore } from "../stores/preferencesStore";
import { HIDDEN_AMOUNT } from "../utils/money";

const AMOUNT_PATTERN = /\u2212?R\$\s*-?\d([\d.,]*\d)?|\d[\d.]*,\d\d(?!\d|\s*%)/gi;

/** Replaces each "R$ 20" or bare "1.234,56" in `text`, and keeps the punctuation after it. */
export function maskAmounts(text: string): string {
  return text.replace(AMOUNT_PATTERN, () => HIDDEN_AMOUNT);
}

/** Applies "hide amounts" to stored text, such as a plan, a task or a note. */
export function useAmountMask(): (text: string) => string {
  const areAmountsHidden = usePreferencesStore((state) => state.areAmountsHidden);
  return areAmountsHidden ? maskAmounts : (text) => text;
}
