import { normalizeText } from "../utils/text.ts";
import type { CategorizationInput, Descriptor } from "./types.ts";

export function parseDescriptor({ description }: CategorizationInput): Descriptor {
  return {
    merchantName: description,
    merchantKey: normalizeText(description),
    operation: "other",
    counterpartyName: null,
  };
}
