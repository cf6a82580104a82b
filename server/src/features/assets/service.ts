import { eq } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import { defineQuery, type Query } from "../../db/Query.ts";
import { assetEntries, assets } from "../../db/tables/trackedRecords.ts";
import { sumValues } from "../../utils/collections.ts";
import { defineHistoryQuery, saveEntry, type TrackedTables } from "../tracking/service.ts";
import type { Asset, AssetTotals, NewAsset } from "./schemas.ts";

export const ASSET_TABLES: TrackedTables = { records: assets, entries: assetEntries };

const queryHistories = defineHistoryQuery(
  ASSET_TABLES,
  defineQuery((db, getPlaceholder) =>
    db
      .select()
      .from(assets)
      .where(eq(assets.clientId, getPlaceholder("clientId")))
      .orderBy(assets.name, assets.id),
  ),
);

/** Returns the most valuable asset first. */
export function queryAssets(
  context: Context,
  client: ClientRecord,
  month?: string,
): Query<Asset[]> {
  return queryHistories(context, client, month).map((rows) =>
    rows
      .map((asset) => ({ ...asset, valueCents: asset.amountCents }))
      .sort((a, b) => b.valueCents - a.valueCents),
  );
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
