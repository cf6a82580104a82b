import { getTranslator } from "../locales/translator.ts";
import type { ActionPlanGenerator } from "./types.ts";

/** Fills the templates in `locales/<language>/planText.json`. */
export const builtInPlanGenerator: ActionPlanGenerator = {
  async generateText({ findings, recommendations }, language) {
    const t = getTranslator(language);
    return {
      summary: findings
        .map(({ kind, values }) => t(`planText.findings.${kind}`, { replace: values }))
        .join(" "),
      actions: recommendations.map(({ kind, values }) => ({
        title: t(`planText.actions.${kind}.title`, { replace: values }),
        detail: t(`planText.actions.${kind}.detail`, { replace: values }),
      })),
    };
  },
};
