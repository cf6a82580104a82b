import { groupDigits } from "./decimals";

const MINUS_SIGN = "\u2212";
/** The no-break space keeps the symbol on the line of its number. */
const CURRENCY_PREFIX = "R$\u00a0";

export const HIDDEN_AMOUNT = `${CURRENCY_PREFIX}••••`;

/** Returns "R$ 1.234,56" in every language. */
export function formatCents(cents: number, { showsPlusSign = false } = {}): string {
  const digits = String(Math.abs(Math.round(cents))).padStart(3, "0");
  const reais = groupDigits(digits.slice(0, -2));
  const plusSign = showsPlusSign && cents > 0 ? "+" : "";
  return `${Math.round(cents) < 0 ? MINUS_SIGN : plusSign}${CURRENCY_PREFIX}${reais},${digits.slice(-2)}`;
}

const COMPACT_UNITS = [
  { reais: 1e12, suffix: "T" },
  { reais: 1e9, suffix: "B" },
  { reais: 1e6, suffix: "M" },
  { reais: 1e3, suffix: "k" },
];

/** Returns reais as on a chart's axis: "500", "2,5k", "1M". */
export function formatCompactCents(cents: number): string {
  const reais = Math.abs(cents) / 100;
  const unit = COMPACT_UNITS.find((candidate) => reais >= candidate.reais) ?? {
    reais: 1,
    suffix: "",
  };
  const value = String(Number((reais / unit.reais).toPrecision(3))).replace(".", ",");
  return `${cents < 0 ? MINUS_SIGN : ""}${value}${unit.suffix}`;
}
