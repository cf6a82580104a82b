import type {
  CompletionRequest,
  LanguageModel,
} from "../../src/providers/languageModel/LanguageModel.ts";

export class FakeLanguageModel implements LanguageModel {
  readonly inputs: unknown[] = [];
  /** Returns the canned reply, or throws to simulate an outage. */
  createReply: (input: unknown) => unknown;

  constructor(createReply: (input: unknown) => unknown) {
    this.createReply = createReply;
  }

  async completeJson<Reply>({ input, replySchema }: CompletionRequest<Reply>): Promise<Reply> {
    this.inputs.push(input);
    return replySchema.parse(this.createReply(input));
  }
}
