import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { assetEntries, assets } from "../../db/tables/trackedRecords.ts";
import { sumValues } from "../../utils/collections.ts";
import { attachHistories, saveEntry, type TrackedTables } from "../tracking/service.ts";
import type { Asset, AssetTotals, NewAsset } from "./schemas.ts";

export const ASSET_TABLES: TrackedTables = { records: assets, entries: assetEntries };

/** Returns the most valuable asset first. */
export async function listAssets(
  context: Context,
  client: ClientRecord,
  month?: string,
): Promise<Asset[]> {
  const rows = await context.db
    .select()
    .from(assets)
    .where(eq(assets.clientId, client.id))
    .orderBy(assets.name, assets.id);
  return (await attachHistories(context, ASSET_TABLES, client, rows, month))
    .map((asset) => ({ ...asset, valueCents: asset.amountCents }))
    .sort((a, b) => b.valueCents - a.valueCents);
}

export function calculateAssetTotals(items: Asset[]): AssetTotals {
  return {
    valueCents: sumValues(items, (asset) => asset.valueCents),
    reserveCents: sumValues(items, (asset) => (asset.isEmergencyReserve ? asset.valueCents : 0)),
  };
}

export function createAsset(
  context: Context,
  client: ClientRecord,
  id: string,
  { valueCents, month, ...fields }: NewAsset,
): Promise<void> {
  return runInTransaction(context, async (context) => {
    await context.db
      .insert(assets)
      .values({ ...fields, id, clientId: client.id })
      .onConflictDoNothing();
    await saveEntry(context, ASSET_TABLES, client, {
      recordId: id,
      month,
      amountCents: valueCents,
    });
  });
}
