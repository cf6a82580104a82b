import { z } from "zod";
import { createTextSchema, idSchema } from "../../http/fields.ts";
import { firstMonthSchema, historyShape, trackedCentsSchema } from "../tracking/schemas.ts";

export const newAssetSchema = z.object({
  name: createTextSchema(80),
  isEmergencyReserve: z.boolean().optional(),
  valueCents: trackedCentsSchema,
  month: firstMonthSchema,
});
export type NewAsset = z.infer<typeof newAssetSchema>;

export const assetChangesSchema = newAssetSchema.omit({ valueCents: true, month: true }).partial();

export const assetSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    isEmergencyReserve: z.boolean().describe("Action plans count it as the emergency reserve."),
    valueCents: z.int(),
    ...historyShape,
  })
  .meta({ id: "Asset" });
export type Asset = z.infer<typeof assetSchema>;

export const assetTotalsSchema = z.object({ valueCents: z.int(), reserveCents: z.int() });
export type AssetTotals = z.infer<typeof assetTotalsSchema>;
