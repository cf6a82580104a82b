import type { z } from "zod";
import type { Context } from "../../context.ts";
import type { ClientRecord } from "../../db/clientRecords.ts";
import type { Query } from "../../db/Query.ts";
import { deleteClientRow } from "../../http/clientRows.ts";
import { requireRow } from "../../http/errors.ts";
import { monthSchema } from "../../http/fields.ts";
import { monthPageQuerySchema } from "../../http/monthQuery.ts";
import { createPageSchema, slicePage } from "../../http/pagination.ts";
import { defineRoute, type Route } from "../../http/route.ts";
import { getLocalMonth } from "../../utils/dates.ts";
import { sumTrends } from "./history.ts";
import { entryAmountSchema, trendSchema, type MonthEntry } from "./schemas.ts";
import { deleteEntry, saveEntry, updateRecord, type TrackedTables } from "./service.ts";

interface TrackedResource<Item, NewItem, Totals> {
  name: "asset" | "debt" | "goal";
  tables: TrackedTables;
  itemSchema: z.ZodType<Item>;
  newItemSchema: z.ZodType<NewItem>;
  /** Its fields must be columns of `tables.records`. */
  changesSchema: z.ZodType<object>;
  totalsSchema: z.ZodType<Totals>;
  /** `month` defaults to the current month. */
  queryItems(context: Context, client: ClientRecord, month?: string): Query<Item[]>;
  createItem(context: Context, client: ClientRecord, id: string, fields: NewItem): Promise<void>;
  calculateTotals(items: Item[]): Totals;
}

/** Declares the routes that assets, debts and goals share. A client reads; only the educator writes. */
export function defineTrackedRoutes<
  Item extends { id: string; trend: MonthEntry[] },
  NewItem,
  Totals,
>(resource: TrackedResource<Item, NewItem, Totals>): Route[] {
  const { name, tables, itemSchema } = resource;
  const listPath = `/clients/{clientId}/${name}s` as const;
  const itemPath = `${listPath}/{recordId}` as const;
  const entryPath = `${itemPath}/entries/{month}` as const;

  async function getItem(context: Context, client: ClientRecord, id: string): Promise<Item> {
    const items = await resource.queryItems(context, client).run(context.db);
    return requireRow(
      items.filter((item) => item.id === id),
      name,
    );
  }

  return [
    defineRoute({
      method: "get",
      path: listPath,
      role: "user",
      summary: `List the ${name}s of a month with their histories and totals`,
      query: monthPageQuerySchema,
      response: createPageSchema(itemSchema).extend({
        month: monthSchema,
        totals: resource.totalsSchema.nullable().describe("Null when the month has no items."),
        trend: trendSchema,
      }),
      async handle({ context, client, query }) {
        const month = query.month ?? getLocalMonth(context.clock.getCurrentTime(), client.timeZone);
        const items = await resource.queryItems(context, client, month).run(context.db);
        const totals = items.length > 0 ? resource.calculateTotals(items) : null;
        return { ...slicePage(items, query), month, totals, trend: sumTrends(items) };
      },
    }),
    defineRoute({
      method: "post",
      path: listPath,
      role: "educator",
      summary: `Add one ${name} with its first entry`,
      body: resource.newItemSchema,
      response: itemSchema,
      status: 201,
      async handle({ context, client, creationId, body }) {
        await resource.createItem(context, client, creationId, body);
        return getItem(context, client, creationId);
      },
    }),
    defineRoute({
      method: "patch",
      path: itemPath,
      role: "educator",
      summary: `Edit the ${name}`,
      body: resource.changesSchema,
      response: itemSchema,
      async handle({ context, client, params: { recordId }, body }) {
        await updateRecord(context.db, tables, client.id, { ...body, id: recordId });
        return getItem(context, client, recordId);
      },
    }),
    defineRoute({
      method: "delete",
      path: itemPath,
      role: "educator",
      summary: `Delete the ${name} and its entries`,
      handle: ({ context, client, params }) =>
        deleteClientRow(context.db, tables.records, client.id, params.recordId),
    }),
    defineRoute({
      method: "put",
      path: entryPath,
      role: "educator",
      summary: `Set the ${name}'s amount for a month`,
      body: entryAmountSchema,
      response: itemSchema,
      async handle({ context, client, params, body }) {
        await saveEntry(context, tables, client, { ...params, ...body });
        return getItem(context, client, params.recordId);
      },
    }),
    defineRoute({
      method: "delete",
      path: entryPath,
      role: "educator",
      summary: `Delete the ${name}'s entry for a month, unless it is the only one`,
      handle: ({ context, client, params }) => deleteEntry(context, tables, client.id, params),
    }),
  ];
}
