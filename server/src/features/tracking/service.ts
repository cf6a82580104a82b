import { and, eq, getTableColumns } from "drizzle-orm";
import { runInTransaction, type Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Database } from "../../db/database.ts";
import { combineQueries, defineQuery, type Query } from "../../db/Query.ts";
import type { EntryTable } from "../../db/tables/trackedRecords.ts";
import { matchClientRow, type ClientTable } from "../../http/clientRows.ts";
import { createValidationError, HttpError, requireRow } from "../../http/errors.ts";
import { groupItems } from "../../utils/collections.ts";
import { getLocalMonth } from "../../utils/dates.ts";
import { calculateHistory, type History } from "./history.ts";

/** The tables of assets, debts or goals. */
export interface TrackedTables {
  records: ClientTable;
  entries: EntryTable;
}

type HistoryQuery<Row> = (
  context: Context,
  client: ClientRecord,
  month?: string,
) => Query<(Row & History)[]>;

/** Declares the query for a client's records with their histories. It leaves out those whose first entry is after `month`. */
export function defineHistoryQuery<Row extends { id: string }>(
  { records, entries }: TrackedTables,
  queryRecords: (values: { clientId: string }) => Query<Row[]>,
): HistoryQuery<Row> {
  const queryEntries = defineQuery((db, getPlaceholder) =>
    db
      .select(getTableColumns(entries))
      .from(entries)
      .innerJoin(records, eq(records.id, entries.recordId))
      .where(eq(records.clientId, getPlaceholder("clientId")))
      .orderBy(entries.month),
  );
  return ({ clock }, { id: clientId, timeZone }, month) => {
    const currentMonth = getLocalMonth(clock.getCurrentTime(), timeZone);
    return combineQueries(queryRecords({ clientId }), queryEntries({ clientId })).map(
      ([rows, entryRows]) => {
        const entriesByRecordId = groupItems(entryRows, (entry) => entry.recordId);
        return rows.flatMap((row) => {
          const ownEntries = entriesByRecordId.get(row.id) ?? [];
          const history = calculateHistory(ownEntries, month ?? currentMonth, currentMonth);
          return history ? [{ ...row, ...history }] : [];
        });
      },
    );
  };
}

/** Changes nothing unless the record belongs to the client. */
export async function updateRecord(
  db: Database,
  { records }: TrackedTables,
  clientId: string,
  fields: { id: string },
): Promise<void> {
  await db
    .update(records)
    .set(fields)
    .where(matchClientRow(records, clientId, fields.id));
}

/** Throws `not_found` unless the record belongs to the client. */
async function lockRecord(
  db: Database,
  records: ClientTable,
  clientId: string,
  recordId: string,
): Promise<void> {
  requireRow(
    await db
      .select()
      .from(records)
      .where(matchClientRow(records, clientId, recordId))
      .for("no key update"),
    "record",
  );
}

/** Adds or replaces the entry of `month`, by default the current one. A future month is refused. */
export async function saveEntry(
  context: Context,
  { records, entries }: TrackedTables,
  client: ClientRecord,
  entry: { recordId: string; month?: string; amountCents: number },
): Promise<void> {
  const currentMonth = getLocalMonth(context.clock.getCurrentTime(), client.timeZone);
  const { recordId, month = currentMonth, amountCents } = entry;
  if (month > currentMonth) throw createValidationError({ month: "out_of_range" });
  await runInTransaction(context, async ({ db }) => {
    await lockRecord(db, records, client.id, recordId);
    await db
      .insert(entries)
      .values({ recordId, month, amountCents })
      .onConflictDoUpdate({ target: [entries.recordId, entries.month], set: { amountCents } });
  });
}

/** A record keeps at least one entry; without any, no month would list it. */
export function deleteEntry(
  context: Context,
  { records, entries }: TrackedTables,
  clientId: string,
  { recordId, month }: { recordId: string; month: string },
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await lockRecord(db, records, clientId, recordId);
    const isRecordEntry = eq(entries.recordId, recordId);
    requireRow(
      await db
        .delete(entries)
        .where(and(isRecordEntry, eq(entries.month, month)))
        .returning(),
      "entry",
    );
    if ((await db.$count(entries, isRecordEntry)) === 0) {
      throw new HttpError("invalid_state", `entry ${month} is the record's only entry`);
    }
  });
}
