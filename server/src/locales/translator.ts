import { createInstance, type TFunction } from "i18next";
import { formatCents } from "../utils/money.ts";
import { en } from "./en/index.ts";
import { formatMonth, MONTH_STYLES } from "./formatMonth.ts";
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

// For example `{{spentCents, cents}}` and `{{dueMonth, monthAndYear}}`.
i18n.services.formatter?.add("cents", formatCents);
for (const style of MONTH_STYLES) {
  i18n.services.formatter?.add(style, (month, language) => formatMonth(month, language, style));
}

export type Translator = TFunction;

export function getTranslator(language: Language): Translator {
  return i18n.getFixedT(language);
}
