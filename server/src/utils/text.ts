/** Returns `text` in lower case, without diacritics and with single spaces. */
export function normalizeText(text: string): string {
  return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase().replace(/\s+/g, " ").trim();
}

/** Orders names alphabetically, ignoring case and diacritics. */
export const compareNames = new Intl.Collator("pt-BR", { sensitivity: "base" }).compare;

/** Removes NUL and unpaired surrogates, which PostgreSQL cannot store, and cuts the text to `maxLength`. */
export function sanitizeText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/[\0\p{Surrogate}]/gu, "");
}
