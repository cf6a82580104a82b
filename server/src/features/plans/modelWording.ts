import { z } from "zod";
import type { Context } from "../../context.ts";
import { createTextSchema } from "../../http/fields.ts";
import type { PlanAnalysis, PlanText } from "../../planning/index.ts";

const INSTRUCTIONS =
  "Reword each text of this financial action plan so that it sounds warm and natural, in its own language, at about its length. " +
  "Keep the order, the meaning and every placeholder such as [[3]]. Add no figure, no advice and no financial product.";

const PLACEHOLDER_PATTERN = /\[\[(\d+)\]\]/g;
const FIGURE_SOURCE = String.raw`[−-]?(?:R\$\s)?\d+(?:[.,]\d+)*(?:%|º|th)?`;
/** What a reply may not add: a figure, in digits or in words, or a financial product. */
const FORBIDDEN_PATTERN =
  /\d|%|R\$|\b(hundred|thousand|million|percent|half|double|cem|cento|mil|milh\S+|reais|metade|dobro|cdb|lci|lca|tesouro|treasury|bolsa|stocks?|bitcoin|cr[iy]pto\S*)\b/i;

const replySchema = z.object({ texts: z.array(createTextSchema(2000)) });

/** Matches every name that the analysis holds, longest first, and every figure. */
function createMaskPattern({ findings, recommendations }: PlanAnalysis): RegExp {
  const names = [...findings, ...recommendations]
    .flatMap(({ values }) => Object.values(values).flat())
    .filter((value) => typeof value === "string" && value !== "")
    .map((name) => String(name).replace(/[\\^$.*+?()[\]{}|]/g, "\\$&"))
    .sort((a, b) => b.length - a.length);
  return new RegExp([...names, FIGURE_SOURCE].join("|"), "g");
}

function listPlaceholders(text: string): string {
  return (text.match(PLACEHOLDER_PATTERN) ?? []).sort().join();
}

function isFaithfulRewording(maskedText: string, reply: string): boolean {
  return (
    listPlaceholders(reply) === listPlaceholders(maskedText) &&
    reply.length <= 2 * maskedText.length &&
    !FORBIDDEN_PATTERN.test(reply.replace(PLACEHOLDER_PATTERN, ""))
  );
}

/**
 * Has the language model reword `text`. The model sees placeholders in place of names and figures,
 * so it can neither learn nor change them. Returns null with no model, or when its reply is rejected.
 */
export async function rewordPlanText(
  { languageModel, logger }: Context,
  analysis: PlanAnalysis,
  text: PlanText,
): Promise<PlanText | null> {
  if (!languageModel) return null;
  const maskPattern = createMaskPattern(analysis);
  const maskedValues: string[] = [];
  const maskedTexts = [
    text.summary,
    ...text.actions.flatMap(({ title, detail }) => [title, detail]),
  ].map((original) =>
    original.replace(maskPattern, (value) => `[[${maskedValues.push(value) - 1}]]`),
  );

  try {
    const { texts } = await languageModel.completeJson({
      instructions: INSTRUCTIONS,
      input: { texts: maskedTexts },
      replySchema,
    });
    const restoreText = (index: number): string => {
      const reply = texts[index];
      if (!reply || !isFaithfulRewording(maskedTexts[index] ?? "", reply))
        throw new Error(`reply text ${index} is missing or adds or drops content`);
      return reply.replace(PLACEHOLDER_PATTERN, (_, valueIndex) => maskedValues[valueIndex] ?? "");
    };
    return {
      summary: restoreText(0),
      actions: text.actions.map((_, index) => ({
        title: restoreText(1 + 2 * index),
        detail: restoreText(2 + 2 * index),
      })),
    };
  } catch (error) {
    logger.warn({ error }, "plan keeps the built-in wording");
    return null;
  }
}
