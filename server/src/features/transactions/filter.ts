import { and, between, eq, sql, type Placeholder, type SQL, type SQLWrapper } from "drizzle-orm";
import type { GetPlaceholder } from "../../db/Query.ts";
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

/** The total that a row counts in: income, expense or transfer. An uncategorized row counts by its sign. */
export const rowKind = sql`(
  select case
    when key is distinct from 'uncategorized' then kind::text
    when transactions.amount_cents >= 0 then 'income'
    else 'expense'
  end from categories where categories.id = transactions.category_id
)`;

/** Returns null unless `search` reads as an amount. */
function parseSearchCents(search = ""): number | null {
  const amountText = search.replace(/^[-−+]?(R\$)?\s*/i, "");
  if (!AMOUNT_SEARCH_PATTERN.test(amountText)) return null;
  return Math.round(Number(amountText.replaceAll(".", "").replace(",", ".")) * 100);
}

/** The values for the placeholders of `matchFilter`. */
export function getFilterValues(clientId: string, filter: RowFilter): Record<string, unknown> {
  const { month, categoryId, accountId, kind, search } = filter;
  return {
    clientId,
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

export function matchFilter(getPlaceholder: GetPlaceholder): SQL | undefined {
  const matchValue = (expression: SQLWrapper, name: string): SQL =>
    matchOptional(getPlaceholder(name), eq(expression, getPlaceholder(name)));
  return and(
    eq(transactions.clientId, getPlaceholder("clientId")),
    between(transactions.date, getPlaceholder("firstDate"), getPlaceholder("lastDate")),
    matchValue(transactions.categoryId, "categoryId"),
    matchValue(transactions.accountId, "accountId"),
    matchValue(rowKind, "kind"),
    matchOptional(
      getPlaceholder("searchText"),
      sql`strpos(${transactions.searchText}, ${getPlaceholder("searchText")}) > 0
        or abs(${transactions.amountCents}) = ${getPlaceholder("searchCents")}`,
    ),
  );
}
