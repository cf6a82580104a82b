import { createInstance, type TFunction } from "i18next";
import { en } from "./en/index.ts";
import type { Language } from "./languages.ts";
import { ptBR } from "./pt-BR/index.ts";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
await i18n.init({
  resources: { en: { translation: en }, "pt-BR": { translation: ptBR } },
  // React escapes the result when it renders HTML.
  interpolation: { escapeValue: false },
});

export type Translator = TFunction;

export function getTranslator(language: Language): Translator {
  return i18n.getFixedT(language);
}
