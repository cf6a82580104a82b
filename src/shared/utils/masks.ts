const MAX_MONEY_DIGIT_COUNT = 12;

function extractDigits(text: string): string {
  return text.replace(/\D/g, "");
}

/** Fills each `#` of `pattern` with a digit, and stops after the last one, so that backspace works. */
function applyMask(pattern: string, digits: string): string {
  let digitIndex = 0;
  return pattern.replace(/#/g, () => digits[digitIndex++] ?? "").replace(/\D+$/, "");
}

/** Formats a Brazilian number, and leaves one with another country's code as typed. */
export function maskPhone(text: string): string {
  if (text.startsWith("+") && !/^\+55./.test(text)) return text;
  const digits = extractDigits(text.replace(/^\+55/, "")).replace(/^(0|55(?=\d{11}))/, "");
  return applyMask(digits.length > 10 ? "(##) #####-####" : "(##) ####-####", digits);
}

export function maskCpf(text: string): string {
  return applyMask("###.###.###-##", extractDigits(text));
}

/** Reads a money field, where digits enter from the right as on a card terminal. Null when empty. */
export function parseTypedCents(text: string): number | null {
  const digits = extractDigits(text);
  // "00" remains when backspace is pressed on "R$ 0,00".
  if (digits === "" || digits === "00") return null;
  return Number(digits.replace(/^0+/, "").slice(0, MAX_MONEY_DIGIT_COUNT));
}
