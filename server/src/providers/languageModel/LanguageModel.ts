import type { z } from "zod";

export interface CompletionRequest<Reply> {
  instructions: string;
  /** Sent as JSON in its own message, so that it is never part of the instructions. */
  input: unknown;
  replySchema: z.ZodType<Reply>;
}

export interface LanguageModel {
  /** Throws unless the model gives a complete reply that matches `replySchema`. */
  completeJson<Reply>(request: CompletionRequest<Reply>): Promise<Reply>;
}
