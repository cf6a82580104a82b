import { z } from "zod";
import { CATEGORY_KEYS, CATEGORY_KINDS } from "../../categorization/index.ts";
import { CATEGORY_ICONS } from "../../db/tables/categories.ts";
import { createTextSchema, idSchema } from "../../http/fields.ts";

export const categorySchema = z
  .object({
    id: idSchema,
    key: z.enum(CATEGORY_KEYS).nullable(),
    name: z.string(),
    kind: z.enum(CATEGORY_KINDS),
    icon: z.enum(CATEGORY_ICONS).nullable(),
    isArchived: z.boolean(),
    isSystem: z.boolean().describe("Totals depend on this category, so it cannot be archived."),
  })
  .meta({ id: "Category" });
export type Category = z.infer<typeof categorySchema>;

export const newCategorySchema = z.object({
  name: createTextSchema(40),
  kind: z.enum(CATEGORY_KINDS),
  icon: z.enum(CATEGORY_ICONS).optional(),
});
export type NewCategory = z.infer<typeof newCategorySchema>;

export const categoryChangesSchema = newCategorySchema
  .omit({ kind: true })
  .extend({ isArchived: z.boolean() })
  .partial();
export type CategoryChanges = z.infer<typeof categoryChangesSchema>;
