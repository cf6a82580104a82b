import type { Request } from "express";
import type { Language } from "../locales/languages.ts";

/** Returns the supported language that `Accept-Language` prefers, if it names one. */
export function getAcceptedLanguage(request: Request): Language | undefined {
  const tag = request.acceptsLanguages().find((candidate) => /^(pt|en)\b/i.test(candidate));
  if (!tag) return undefined;
  return /^pt/i.test(tag) ? "pt-BR" : "en";
}
