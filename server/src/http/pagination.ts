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

function createPage<Item>(remainingItems: Item[], offset: number, limit: number): Page<Item> {
  return {
    items: remainingItems.slice(0, limit),
    nextCursor: remainingItems.length > limit ? String(offset + limit) : null,
  };
}

/** Runs one page of `query`, which must have a total order. */
export async function fetchPage<Row>(
  query: OrderedQuery<Row>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const offset = Number(cursor ?? 0);
  return createPage(await query.limit(limit + 1).offset(offset), offset, limit);
}

/** Returns one page of a list that is already in memory. */
export function slicePage<Item>(items: Item[], { cursor, limit }: PageQuery): Page<Item> {
  const offset = Number(cursor ?? 0);
  return createPage(items.slice(offset), offset, limit);
}
