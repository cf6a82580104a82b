import { defineTrackedRoutes } from "../tracking/routes.ts";
import { assetChangesSchema, assetSchema, assetTotalsSchema, newAssetSchema } from "./schemas.ts";
import { ASSET_TABLES, calculateAssetTotals, createAsset, queryAssets } from "./service.ts";

export const assetRoutes = defineTrackedRoutes({
  name: "asset",
  tables: ASSET_TABLES,
  itemSchema: assetSchema,
  newItemSchema: newAssetSchema,
  changesSchema: assetChangesSchema,
  totalsSchema: assetTotalsSchema,
  queryItems: queryAssets,
  createItem: createAsset,
  calculateTotals: calculateAssetTotals,
});
