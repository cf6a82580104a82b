import { z } from "zod";
import { createTextSchema, idSchema, instantSchema } from "../../http/fields.ts";

export const noteFieldsSchema = z.object({ text: createTextSchema(5000) });

export const noteSchema = z
  .object({ id: idSchema, text: z.string(), createdAt: instantSchema, updatedAt: instantSchema })
  .meta({ id: "Note" });
export type Note = z.infer<typeof noteSchema>;
