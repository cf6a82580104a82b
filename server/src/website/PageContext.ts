import { createContext, use } from "react";
import type { Language } from "../locales/languages.ts";
import type { Translator } from "../locales/translator.ts";

export interface PageEnvironment {
  language: Language;
  t: Translator;
  csrfToken: string;
  /** The query string of the current request. */
  searchParams: URLSearchParams;
}

export const PageContext = createContext<PageEnvironment | null>(null);

export function usePage(): PageEnvironment {
  const environment = use(PageContext);
  if (!environment) throw new Error("usePage requires a page rendered by sendPage");
  return environment;
}
