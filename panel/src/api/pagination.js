const MAX_PAGE_SIZE = 200;

/** The `useInfiniteQuery` options of a `{items, nextCursor}` list. Its `data` is the flat array of loaded items. */
export const CURSOR_QUERY_OPTIONS = {
  initialPageParam: undefined,
  getNextPageParam: (page) => page.nextCursor,
  select: (data) => data.pages.flatMap((page) => page.items),
};

/** Resolves to the items of every page. `fetchPage` receives `{cursor, limit}`. */
export async function fetchAllPages(fetchPage) {
  const items = [];
  let cursor;
  do {
    const page = await fetchPage({ cursor, limit: MAX_PAGE_SIZE });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}
