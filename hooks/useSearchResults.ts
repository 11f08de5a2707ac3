import { useMemo } from 'react';

import { createSearchMatcher, normalizeSearchText } from '@/utils/search';

/** Filters rows, ignoring case and accents. `getText` must keep its identity between renders. */
export function useSearchResults<Row>(
  rows: Row[] | undefined,
  query: string,
  getText: (row: Row) => string,
): Row[] | undefined {
  const texts = useMemo(
    () => rows?.map((row) => normalizeSearchText(getText(row))),
    [rows, getText],
  );
  return useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return rows?.filter((_, index) => matchesQuery(texts![index]!));
  }, [rows, texts, query]);
}
