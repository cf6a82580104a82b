/** Suggested amounts are multiples of R$ 10. */
const ROUNDING_STEP_CENTS = 1000;

const currencyFormat = new Intl.NumberFormat("pt-BR", { style: "currency", currency: "BRL" });

/** Returns `R$ 1.234,56`, with a no-break space, in every language. */
export function formatCents(cents: number): string {
  return `${cents < 0 ? "−" : ""}${currencyFormat.format(Math.abs(cents) / 100)}`;
}

export function roundCentsUp(cents: number): number {
  return Math.ceil(cents / ROUNDING_STEP_CENTS) * ROUNDING_STEP_CENTS;
}

export function roundCentsDown(cents: number): number {
  return Math.floor(cents / ROUNDING_STEP_CENTS) * ROUNDING_STEP_CENTS;
}

/** Returns a whole number of at most 100; 0 when `totalCents` is not positive. */
export function calculatePercent(partCents: number, totalCents: number): number {
  return totalCents > 0 ? Math.min(Math.round((100 * partCents) / totalCents), 100) : 0;
}
