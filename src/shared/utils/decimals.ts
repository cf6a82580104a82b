const GROUPED_PATTERN = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const PLAIN_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;

/**
 * Reads "1.234,56", "0,8" and "0.8"; null for anything else. Without `allowsGrouping` a dot is
 * always decimal, since a keypad may offer no comma and "1.125" is then a plausible rate.
 */
export function parseDecimal(text: string, { allowsGrouping = false } = {}): number | null {
  const numberText = text.replace(/R\$|%|\s/g, "");
  const plainText =
    allowsGrouping && GROUPED_PATTERN.test(numberText)
      ? numberText.replaceAll(".", "")
      : numberText;
  return PLAIN_PATTERN.test(plainText) ? Number(plainText.replace(",", ".")) : null;
}

export function groupDigits(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ".");
}

/** Moves the group separators after a digit is typed or deleted, so that "300.000" becomes "30.000" and not "300.00". */
export function regroupDigits(previousText: string, text: string): string {
  const isKeystroke = Math.abs(text.length - previousText.length) === 1;
  if (!isKeystroke || !GROUPED_PATTERN.test(previousText)) return text;
  return text.replace(/^[\d.]+/, (integerPart) => groupDigits(integerPart.replaceAll(".", "")));
}

/** Returns "1.234,5": grouped, with a decimal comma and no trailing zeros. */
export function formatDecimal(value: number, maxFractionDigits = 2): string {
  const [integerPart = "", fraction] = String(Number(value.toFixed(maxFractionDigits))).split(".");
  return [groupDigits(integerPart), fraction].filter(Boolean).join(",");
}
