import { useState } from 'react';
import { PAGE_SIZE } from '../constants/limits';
import { getCompletedPage } from '../services/entryQueries';
import { useLedgerQuery } from './useLedgerQuery';

/**
 * Pages the completed entries that match `filter`, `{ searchText, personId }`. Returns what `useLedgerQuery` does,
 * with `data.entries`, and `loadMore`. The whole loaded range is read again after a commit, so it has no stale rows.
 */
export function useCompletedEntries(filter) {
  const filterJson = JSON.stringify(filter);
  const [range, setRange] = useState({ filterJson, limit: PAGE_SIZE });
  const limit = range.filterJson === filterJson ? range.limit : PAGE_SIZE;
  const query = useLedgerQuery(getCompletedPage, { ...filter, limit });

  // Doubling the range keeps the total rows read proportional to the rows shown.
  function loadMore() {
    if (query.data?.hasMore) setRange({ filterJson, limit: query.data.entries.length * 2 });
  }

  return { ...query, loadMore };
}
