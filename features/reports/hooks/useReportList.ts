import { useState } from 'react';

import { useLiveQuery, useSearchResults } from '@/hooks';

import {
  listReportSummaries,
  type ReportSummary,
  type StatusFilter,
} from '../data/reportSummaries';

const PAGE_SIZE = 30;

function getSearchText(report: ReportSummary): string {
  return [report.address, report.postcode, report.city, report.tenantNames].join(' ');
}

/** Reads a page at a time, so that launch does not slow down as reports accumulate. */
export function useReportList() {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const [pageCount, setPageCount] = useState(1);
  const limit = query === '' ? pageCount * PAGE_SIZE : undefined;
  const summaries = useLiveQuery(
    ['reportSummaries', filter, limit],
    (queries) => listReportSummaries(queries, filter, limit),
    { keepsPreviousResult: true },
  );
  return {
    reports: useSearchResults(summaries, query, getSearchText),
    query,
    setQuery,
    filter,
    setFilter,
    loadNextPage: () => summaries?.length === limit && setPageCount(pageCount + 1),
  };
}
