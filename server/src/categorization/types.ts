import type { CategoryKey } from "./categoryKeys.ts";

/** A row whose confidence is below this value is marked Review. */
export const REVIEW_THRESHOLD = 0.6;
export const MAX_BATCH_SIZE = 50;

/** `transfer` is a PIX, TED or DOC; `card_payment` is either side of a card bill's payment. */
export const OPERATIONS = ["transfer", "card_payment", "other"] as const;
export type Operation = (typeof OPERATIONS)[number];

export interface CategorizationInput {
  description: string;
  amountCents: number;
  isCard: boolean;
  /** The file has no signs, so the sign of `amountCents` must not exclude income categories. */
  isSignUnknown?: boolean;
  mcc?: number | null;
  /** Text of the file's own category column. */
  sourceCategory?: string | null;
}

export interface Descriptor {
  /** The name that lists show. */
  merchantName: string;
  /** Equal for every spelling of one merchant; the key of saved rules and of the Review queue. */
  merchantKey: string;
  operation: Operation;
  /** Normalized name of a transfer's other party, possibly truncated by the bank. */
  counterpartyName: string | null;
}

export interface Categorization {
  categoryKey: CategoryKey;
  /** Estimated probability that `categoryKey` is correct, 0-1. */
  confidence: number;
}

export interface TransactionCategorizer {
  /** Returns one result per input, in order. `inputs` holds at most `MAX_BATCH_SIZE` items. */
  categorizeTransactions(inputs: CategorizationInput[]): Promise<Categorization[]>;
}
