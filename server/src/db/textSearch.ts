import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { normalizeText } from "../utils/text.ts";

/** Matches rows whose `columns` contain `search`, ignoring case and diacritics. Undefined for no search. */
export function matchText(search: string | undefined, ...columns: SQLWrapper[]): SQL | undefined {
  if (!search) return undefined;
  const text = sql`normalize(concat_ws(' ', ${sql.join(columns, sql`, `)}), nfd)`;
  return sql`strpos(lower(regexp_replace(${text}, '[\u0300-\u036f]', '', 'g')), ${normalizeText(search)}) > 0`;
}
