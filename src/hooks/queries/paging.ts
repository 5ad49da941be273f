import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The result of a list query: `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** The options that every `useInfiniteQuery` over a `{items, nextCursor}` route shares. */
export function getPagingOptions<Item>() {
  return {
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<Item>): string | undefined => page.nextCursor ?? undefined,
    select: flattenPages<Item>,
  };
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap(page => page.items);
}
