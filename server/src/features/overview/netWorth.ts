import { sql, type SQL } from "drizzle-orm";
import { getOnlyRow, type Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/preparedQuery.ts";
import { ASSET_TABLES } from "../assets/service.ts";
import { DEBT_TABLES } from "../debts/service.ts";
import type { TrackedTables } from "../tracking/service.ts";
import type { NetWorth } from "./schemas.ts";

function sumLatestEntries({ records, entries }: TrackedTables): SQL<number | null> {
  return sql`(
    select sum((
      select amount_cents from ${entries}
      where record_id = records.id and month <= ${sql.placeholder("month")}
      order by month desc limit 1
    ))
    from ${records} as records where client_id = ${sql.placeholder("clientId")}
  )`.mapWith(Number);
}

const getNetWorthQuery = definePreparedQuery((db) =>
  db
    .select({
      assetCents: sumLatestEntries(ASSET_TABLES),
      debtCents: sumLatestEntries(DEBT_TABLES),
    })
    .from(sql`(select) as single_row`)
    .prepare("get_net_worth"),
);

export async function getNetWorth(
  db: Database,
  clientId: string,
  month: string,
): Promise<NetWorth> {
  const { assetCents, debtCents } = getOnlyRow(
    await getNetWorthQuery(db).execute({ clientId, month }),
  );
  const hasData = assetCents !== null || debtCents !== null;
  return {
    assetCents,
    debtCents,
    netWorthCents: hasData ? (assetCents ?? 0) - (debtCents ?? 0) : null,
  };
}
