import { sql, type SQL } from "drizzle-orm";
import { getOnlyRow } from "../../db/database.ts";
import { defineQuery, SINGLE_ROW, type GetPlaceholder, type Query } from "../../db/Query.ts";
import { ASSET_TABLES } from "../assets/service.ts";
import { DEBT_TABLES } from "../debts/service.ts";
import type { TrackedTables } from "../tracking/service.ts";
import type { NetWorth } from "./schemas.ts";

function sumLatestEntries(
  { records, entries }: TrackedTables,
  getPlaceholder: GetPlaceholder,
): SQL<number | null> {
  return sql`(
    select sum((
      select amount_cents from ${entries}
      where record_id = records.id and month <= ${getPlaceholder("month")}
      order by month desc limit 1
    ))
    from ${records} as records where client_id = ${getPlaceholder("clientId")}
  )`;
}

const querySums = defineQuery((db, getPlaceholder) =>
  db
    .select({
      assetCents: sumLatestEntries(ASSET_TABLES, getPlaceholder),
      debtCents: sumLatestEntries(DEBT_TABLES, getPlaceholder),
    })
    .from(SINGLE_ROW),
);

export function queryNetWorth(clientId: string, month: string): Query<NetWorth> {
  return querySums({ clientId, month }).map((rows) => {
    const { assetCents, debtCents } = getOnlyRow(rows);
    const hasData = assetCents !== null || debtCents !== null;
    return {
      assetCents,
      debtCents,
      netWorthCents: hasData ? (assetCents ?? 0) - (debtCents ?? 0) : null,
    };
  });
}
