import { createContext, use } from "react";
import { DEFAULT_LANGUAGE, type Language } from "../../../locales/languages.ts";
import { getTranslator, type Translator } from "../../../locales/translator.ts";

export const PdfLanguage = createContext<Language>(DEFAULT_LANGUAGE);

export function usePdfLanguage(): { language: Language; t: Translator } {
  const language = use(PdfLanguage);
  return { language, t: getTranslator(language) };
}
