import type { Request } from "express";
import { z } from "zod";
import type { Context } from "../../context.ts";
import { HttpError } from "../../http/errors.ts";
import { createTextSchema, emailSchema, nameSchema, phoneSchema } from "../../http/fields.ts";
import { consumeRateLimit, type RateLimit } from "../../http/rateLimit.ts";
import { HOUR_MS } from "../../utils/dates.ts";

/** Hidden from people, so only a program fills it. Browsers do not autofill this name. */
export const HONEYPOT_FIELD_NAME = "topic";

const FORMS_PER_IP_ADDRESS: RateLimit = { name: "contact_ip", maxCount: 20, windowMs: HOUR_MS };
const FORMS_PER_EMAIL: RateLimit = { name: "contact_email", maxCount: 6, windowMs: HOUR_MS };
const FORMS_PER_EDUCATOR: RateLimit = {
  name: "contact_educator",
  maxCount: 300,
  windowMs: HOUR_MS,
};

export const sourceSchema = createTextSchema(60);

export const contactFormSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  phone: phoneSchema.optional(),
  consent: z.literal("on"),
});

/** A person who filled a public form. */
export type Visitor = Omit<z.infer<typeof contactFormSchema>, "consent"> & { source: string };

/** Returns the `source` or `utm_source` of the link that the visitor followed. */
export function getLinkSource({ query }: Request): string | undefined {
  return sourceSchema.safeParse(query.source ?? query.utm_source).data;
}

/** Throws `forbidden` for a filled honeypot, and `rate_limited` past a limit. */
export async function rejectSpam(
  context: Context,
  request: Request,
  educatorId: string,
  email: string,
): Promise<void> {
  if (request.body[HONEYPOT_FIELD_NAME])
    throw new HttpError("forbidden", `${HONEYPOT_FIELD_NAME} must be empty`);
  await consumeRateLimit(context, FORMS_PER_IP_ADDRESS, request.ip ?? "");
  await consumeRateLimit(context, FORMS_PER_EMAIL, `${educatorId} ${email}`);
  await consumeRateLimit(context, FORMS_PER_EDUCATOR, educatorId);
}
