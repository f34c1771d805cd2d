import { useState } from 'react';

// `searchText` is null while the search input is closed.
const DEFAULT_FILTERS = { direction: 'all', searchText: null };

/** Holds Home's filters. They return to the defaults when `resetKey` changes. */
export function useHomeFilters(resetKey) {
  const [state, setState] = useState({ resetKey, filters: DEFAULT_FILTERS });
  const filters = state.resetKey === resetKey ? state.filters : DEFAULT_FILTERS;
  return { ...filters, updateFilters: (changes) => setState({ resetKey, filters: { ...filters, ...changes } }) };
}
