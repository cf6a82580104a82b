import { z } from "zod";

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,9}$/)
    .optional(),
  limit: z.coerce.number().int().min(1).max(500).default(100),
});

export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

interface OrderedQuery<Row> {
  limit(rowCount: number): { offset(rowCount: number): PromiseLike<Row[]> };
}

/** The SQL `offset` and `limit` of a page. One extra row tells whether another page follows. */
export function getPageWindow({ cursor, limit }: PageQuery): { offset: number; limit: number } {
  return { offset: Number(cursor ?? 0), limit: limit + 1 };
}

/** `windowItems` start at the offset of `getPageWindow(query)`. */
export function createPage<Item>(windowItems: Item[], query: PageQuery): Page<Item> {
  const nextOffset = getPageWindow(query).offset + query.limit;
  return {
    items: windowItems.slice(0, query.limit),
    nextCursor: windowItems.length > query.limit ? String(nextOffset) : null,
  };
}

/** Runs one page of `select`, which must have a total order. */
export async function fetchPage<Row>(
  select: OrderedQuery<Row>,
  query: PageQuery,
): Promise<Page<Row>> {
  const { offset, limit } = getPageWindow(query);
  return createPage(await select.limit(limit).offset(offset), query);
}

/** Returns one page of a list that is already in memory. */
export function slicePage<Item>(items: Item[], query: PageQuery): Page<Item> {
  return createPage(items.slice(getPageWindow(query).offset), query);
}
