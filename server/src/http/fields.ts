import { parsePhoneNumberFromString } from "libphonenumber-js";
import { z } from "zod";

/** R$ 10 billion: sums of such amounts stay within the safe integer range. */
const MAX_AMOUNT_CENTS = 1_000_000_000_000;

/** Zero-width and direction marks, which text pasted from a phone's contacts or a messenger carries. */
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/g;

const trimmedTextSchema = z
  .string()
  .overwrite((text) => text.replace(INVISIBLE_CHARACTER_PATTERN, ""))
  .trim();

/** Trimmed text that may be empty. PostgreSQL cannot store NUL or an unpaired surrogate. */
export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return trimmedTextSchema.max(maxLength).refine((text) => !/[\0\p{Surrogate}]/u.test(text));
}

export function createTextSchema(maxLength: number): z.ZodString {
  return createOptionalTextSchema(maxLength).min(1);
}

export const idSchema = z.uuid().toLowerCase();
export const nameSchema = createTextSchema(120).overwrite((name) => name.replace(/\s+/g, " "));
export const emailSchema = trimmedTextSchema
  .toLowerCase()
  .max(254)
  .regex(z.regexes.email, "invalid_email");
export const monthSchema = z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/);
export const dateSchema = z.iso.date().refine((date) => /^(19|20|21)/.test(date), "out_of_range");
export const centsSchema = z.int().min(-MAX_AMOUNT_CENTS).max(MAX_AMOUNT_CENTS);
export const positiveCentsSchema = centsSchema.min(1);
export const nonZeroCentsSchema = centsSchema.refine((cents) => cents !== 0, "out_of_range");

/** For responses: the handler returns a `Date`, and JSON holds an ISO 8601 string. */
export const instantSchema = z.date();

/** Converts a Brazilian or international number to E.164. Empty text stays empty. */
export const phoneSchema = trimmedTextSchema.max(30).transform((text, context) => {
  if (text === "") return "";
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: "BR", extract: false });
  if (phoneNumber?.isValid()) return String(phoneNumber.number);
  context.addIssue({ code: "custom", message: "invalid_phone", input: text });
  return z.NEVER;
});
