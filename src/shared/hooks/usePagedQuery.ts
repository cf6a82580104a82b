import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { getData } from "@/services/api";

export interface Page {
  items: unknown[];
  nextCursor: string | null;
}

interface PagedQueryOptions<Data extends Page> {
  queryKey: QueryKey;
  fetchPage(cursor: string | undefined): Promise<{ data?: Data }>;
  /** Keeps the list on screen while another search or filter loads. */
  keepsPreviousData?: boolean;
  /** Polls while it returns a number of milliseconds. */
  getRefetchInterval?(firstPage: Data): number | false;
  /** Overrides how a page is added to those before it. */
  mergePages?(merged: Data, page: Data): Data;
}

/** `data` has the shape of one page, with the items of all loaded pages. */
export type PagedQuery<Data extends Page> = UseInfiniteQueryResult<Data>;

export function appendItems<Data extends Page>(merged: Data, page: Data): Data {
  return { ...merged, items: [...merged.items, ...page.items] };
}

export function usePagedQuery<Data extends Page>({
  queryKey,
  fetchPage,
  keepsPreviousData,
  getRefetchInterval,
  mergePages = appendItems,
}: PagedQueryOptions<Data>): PagedQuery<Data> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getData(fetchPage(pageParam ?? undefined)),
    initialPageParam: null as string | null,
    getNextPageParam: (page: Data) => page.nextCursor,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
    refetchInterval: ({ state }) =>
      state.data?.pages[0] && getRefetchInterval?.(state.data.pages[0]),
    select: ({ pages }: InfiniteData<Data>) => pages.reduce(mergePages),
  });
}
