import type { z } from "zod";
import { monthSchema } from "./fields.ts";
import { pageQuerySchema } from "./pagination.ts";

export const monthPageQuerySchema = pageQuerySchema.extend({
  month: monthSchema.optional().describe("Defaults to the current month."),
});
export type MonthPageQuery = z.infer<typeof monthPageQuerySchema>;
