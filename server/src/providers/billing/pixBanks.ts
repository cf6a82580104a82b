import { z } from "zod";
import { parseOptionalEnvironment, type Environment } from "../../config.ts";

const httpsUrlSchema = z.url({ protocol: /^https$/ }).transform((url) => url.replace(/\/+$/, ""));

const bankSchema = z.strictObject({
  id: z.string().min(1),
  name: z.string().min(1),
  apiUrl: httpsUrlSchema,
  tokenUrl: httpsUrlSchema,
  /** Where the token request carries the credentials, and how its body is encoded. */
  tokenStyle: z.enum(["basic_form", "basic_json", "body_form"]).default("basic_form"),
  /** The query parameter for the educator's application key. */
  applicationKeyParameter: z.string().optional(),
  /** The header for the educator's account number. */
  accountHeader: z.string().optional(),
  /** PEM of the authority that signed the bank's server certificate, if it is not a public one. */
  certificateAuthority: z.string().optional(),
  /** Below the app's 15 s, so that the educator gets the server's own refusal. */
  timeoutMs: z.int().min(1).default(6000),
});

export type PixBank = z.infer<typeof bankSchema>;

function parseJsonVariable(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue("is not valid JSON");
    return z.NEVER;
  }
}

const environmentSchema = z.object({
  PIX_BANKS: z.string().transform(parseJsonVariable).pipe(z.array(bankSchema).min(1)),
});

export function parsePixBanks(environment: Environment): PixBank[] | null {
  return parseOptionalEnvironment(environmentSchema, environment)?.PIX_BANKS ?? null;
}
