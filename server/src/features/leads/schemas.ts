import { z } from "zod";
import { leadStage } from "../../db/tables/leads.ts";
import { createOptionalTextSchema, idSchema, instantSchema } from "../../http/fields.ts";
import { createPageSchema } from "../../http/pagination.ts";
import { newClientSchema } from "../clients/schemas.ts";
import { sourceSchema } from "../practice/contactForm.ts";
import { capturePageSchema } from "../practice/schemas.ts";

const leadStageSchema = z.enum(leadStage.enumValues).meta({ id: "LeadStage" });
export type LeadStage = z.infer<typeof leadStageSchema>;

export const newLeadSchema = newClientSchema.extend({
  stage: leadStageSchema.optional(),
  source: sourceSchema.optional(),
  notes: createOptionalTextSchema(2000).optional(),
});
export type NewLead = z.infer<typeof newLeadSchema>;

export const leadSchema = z
  .object({
    id: idSchema,
    clientId: idSchema.nullable().describe("Set by conversion."),
    name: z.string(),
    email: z.string(),
    phone: z.string(),
    stage: leadStageSchema,
    source: z
      .string()
      .describe(
        "`manual`, `capture_page`, `booking_page`, or any text from the link or the educator.",
      ),
    notes: z.string(),
    consentedAt: instantSchema.nullable(),
    stageChangedAt: instantSchema,
    createdAt: instantSchema,
  })
  .meta({ id: "Lead" });

export const leadListSchema = createPageSchema(leadSchema).extend({
  capturePage: capturePageSchema,
});
