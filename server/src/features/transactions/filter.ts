import { and, between, eq, sql, type Placeholder, type SQL } from "drizzle-orm";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { GetPlaceholder } from "../../db/Query.ts";
import { categories } from "../../db/tables/categories.ts";
import { transactions } from "../../db/tables/transactions.ts";
import { addDays, addMonths } from "../../utils/dates.ts";
import { normalizeText } from "../../utils/text.ts";
import type { TransactionFilter } from "./schemas.ts";

const AMOUNT_SEARCH_PATTERN = /^\d[\d.]{0,12}(,\d{1,2})?$/;

/** `firstDate` and `lastDate` are inclusive, and replace the bounds of `month`. */
export interface RowFilter extends TransactionFilter {
  firstDate?: string;
  lastDate?: string;
}

/** Returns null unless `search` reads as an amount. */
function parseSearchCents(search = ""): number | null {
  const amountText = search.replace(/^[-−+]?(R\$)?\s*/i, "");
  if (!AMOUNT_SEARCH_PATTERN.test(amountText)) return null;
  return Math.round(Number(amountText.replaceAll(".", "").replace(",", ".")) * 100);
}

/** The values for the placeholders of `matchFilter`. */
export function getFilterValues(client: ClientRecord, filter: RowFilter): Record<string, unknown> {
  const { month, categoryId, accountId, kind, search } = filter;
  return {
    clientId: client.id,
    educatorId: client.educatorId,
    categoryId,
    accountId,
    kind,
    firstDate: filter.firstDate ?? (month ? `${month}-01` : "-infinity"),
    lastDate: filter.lastDate ?? (month ? addDays(`${addMonths(month, 1)}-01`, -1) : "infinity"),
    searchText: search ? normalizeText(search) : null,
    searchCents: parseSearchCents(search),
  };
}

/** True for every row when `value` is null. */
function matchOptional(value: Placeholder, condition: SQL): SQL {
  return sql`(${value}::text is null or ${condition})`;
}

/** Matches the rows that count as `kind`: income, expense or transfer. An uncategorized row counts by its sign. */
export function matchKind(getPlaceholder: GetPlaceholder, kind: Placeholder | "transfer"): SQL {
  const matchCategories = (condition: SQL): SQL =>
    sql`${transactions.categoryId} in (
      select id from ${categories} where educator_id = ${getPlaceholder("educatorId")} and ${condition}
    )`;
  return sql`case
    when ${matchCategories(eq(categories.key, "uncategorized"))}
      then ${kind} = case when ${transactions.amountCents} >= 0 then 'income' else 'expense' end
    else ${matchCategories(eq(categories.kind, kind))}
  end`;
}

export function matchFilter(getPlaceholder: GetPlaceholder): SQL | undefined {
  const categoryId = getPlaceholder("categoryId");
  const accountId = getPlaceholder("accountId");
  const kind = getPlaceholder("kind");
  const searchText = getPlaceholder("searchText");
  return and(
    eq(transactions.clientId, getPlaceholder("clientId")),
    between(transactions.date, getPlaceholder("firstDate"), getPlaceholder("lastDate")),
    matchOptional(categoryId, eq(transactions.categoryId, categoryId)),
    matchOptional(accountId, eq(transactions.accountId, accountId)),
    matchOptional(kind, matchKind(getPlaceholder, kind)),
    matchOptional(
      searchText,
      sql`strpos(${transactions.searchText}, ${searchText}) > 0
        or abs(${transactions.amountCents}) = ${getPlaceholder("searchCents")}`,
    ),
  );
}
