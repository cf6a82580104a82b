export type DecimalSeparator = "," | ".";

/** -1 is negative or money out, 1 is positive or money in, 0 is not stated. */
export type Sign = -1 | 0 | 1;

export interface PrintedAmount {
  absoluteCents: number;
  /** From a minus, a plus or parentheses. Its meaning depends on the account type. */
  sign: Sign;
  /** From a debit or credit mark, which means the same on every account type. */
  direction: Sign;
  /** True where the text is no plain amount, as with fractions of a cent. */
  isDoubtful: boolean;
}

const AMOUNT_PATTERN =
  /^([dc](?=[\dr]))?([-+()]{0,3})(?:r?\$|brl)?([-+(]{0,2})(\d[\d.,]*|[.,]\d+)(?:r\$|brl|reais)?([-+()]{0,3})(?:([dc])(?:[rb]|[eé]b(?:ito)?|r[eé]d(?:ito)?)?\)?)?$/;
/** The usual form in large exports, which needs none of the general parsing. */
const PLAIN_AMOUNT_PATTERN = /^-?\d{1,9}[.,]\d\d$/;
const EXPONENT_PATTERN = /^-?\d(?:[.,]\d+)?e[-+]?0?\d$/i;
/** The scientific format of a spreadsheet pads the exponent, and rounds the mantissa. */
const ROUNDED_EXPONENT_PATTERN = /e\+0\d$/i;
const GROUPED_INTEGER_PATTERN = /^(?:\d*|\d{1,3}(?:[.,]\d{3})+)$/;
const MAX_AMOUNT_LENGTH = 60;
const MAX_INTEGER_DIGIT_COUNT = 12;

/** An amount with two decimals, the only form that counts as money in running text. */
export const MONEY_SOURCE = String.raw`(?:\([-+]\) ?|[-+−–—] ?)?\(?(?:R?\$ ?)?[-+−–]? ?(?:\d{1,3}(?:[.,]\d{3})+|\d+)[.,]\d{2}\)?(?: BRL)?(?: ?(?:[-+−]|D[BR]?|CR?|\([-+DC]\)))?`;
const MONEY_PATTERN = new RegExp(`^${MONEY_SOURCE}$`);
const EMBEDDED_MONEY_PATTERN = new RegExp(`(?<=^|[ :])${MONEY_SOURCE}(?=$|[.,]? |\\.$)`, "gi");

function splitDecimals(digits: string, separator: DecimalSeparator): [string, string] {
  const index = Math.max(digits.lastIndexOf(","), digits.lastIndexOf("."));
  const isGroupMark = digits.length - index === 4 && digits[index] !== separator;
  return index < 0 || isGroupMark
    ? [digits, ""]
    : [digits.slice(0, index), digits.slice(index + 1)];
}

function parseSign(marks: string): Sign {
  if (marks.includes("+")) return 1;
  return marks.includes("-") || marks.includes(")") ? -1 : 0;
}

function parseExponentAmount(text: string): PrintedAmount {
  const value = Number(text.replace(",", "."));
  return {
    absoluteCents: Math.round(Math.abs(value) * 100),
    sign: value < 0 ? -1 : 0,
    direction: 0,
    isDoubtful: ROUNDED_EXPONENT_PATTERN.test(text),
  };
}

/** Parses a whole cell. `separator` settles the one ambiguous form, as in "1.200". */
export function parseAmount(text: string, separator: DecimalSeparator = ","): PrintedAmount | null {
  if (text === "" || text.length > MAX_AMOUNT_LENGTH) return null;
  if (PLAIN_AMOUNT_PATTERN.test(text)) {
    const cents = Number(text.slice(0, -3) + text.slice(-2));
    return {
      absoluteCents: Math.abs(cents),
      sign: cents < 0 ? -1 : 0,
      direction: 0,
      isDoubtful: false,
    };
  }
  if (EXPONENT_PATTERN.test(text)) return parseExponentAmount(text);
  const compactText = text
    .toLowerCase()
    .replace(/[\s'’]/g, "")
    .replace(/[−‐-—]/g, "-");
  const match = AMOUNT_PATTERN.exec(compactText);
  if (!match) return null;
  const [, leadingLetter, outerMarks, innerMarks, digits = "", trailingMarks, trailingLetter] =
    match;
  const [groupedInteger, decimals] = splitDecimals(digits, separator);
  const integer = groupedInteger.replace(/[.,]/g, "");
  if (!GROUPED_INTEGER_PATTERN.test(groupedInteger)) return null;
  if (Number(integer) >= 10 ** MAX_INTEGER_DIGIT_COUNT) return null;
  const letter = leadingLetter ?? trailingLetter;
  const thousandths = Math.round(Number(`0.${decimals}`) * 1000);
  return {
    absoluteCents: Number(integer) * 100 + Math.round(thousandths / 10),
    sign: parseSign(`${outerMarks}${innerMarks}${trailingMarks}`),
    direction: letter === undefined ? 0 : letter === "d" ? -1 : 1,
    isDoubtful: decimals.length === 3 || thousandths % 10 !== 0,
  };
}

export function getSignedCents({ absoluteCents, sign, direction }: PrintedAmount): number {
  return absoluteCents > 0 && (sign < 0 || direction < 0) ? -absoluteCents : absoluteCents;
}

export function parseCents(text: string, separator?: DecimalSeparator): number | null {
  const amount = parseAmount(text, separator);
  return amount && getSignedCents(amount);
}

export function isMoney(text: string): boolean {
  return MONEY_PATTERN.test(text);
}

/** Returns the signed cents of each amount inside running text. */
export function findAmounts(text: string): number[] {
  return (text.match(EMBEDDED_MONEY_PATTERN) ?? []).flatMap((match) => parseCents(match) ?? []);
}

/** Decides for a whole column, because a single cell such as "1.200" fits both separators. */
export function detectDecimalSeparator(cells: string[]): DecimalSeparator {
  const countMatches = (pattern: RegExp): number =>
    cells.filter((cell) => pattern.test(cell)).length;
  const dotCount = countMatches(/\.\d{1,2}(?![\d.,])|,\d{3}\.|\d{4}\./);
  const commaCount = countMatches(/,\d{1,2}(?![\d.,])|\.\d{3},|\d{4},/);
  if (dotCount !== commaCount) return dotCount > commaCount ? "." : ",";
  // No cell has decimals, so the mark before three digits groups thousands.
  return countMatches(/,\d{3}/) > countMatches(/\.\d{3}/) ? "." : ",";
}
