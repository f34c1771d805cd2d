import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useLedgerStore } from '../store/ledgerStore';
import { useAppContext } from './useAppContext';

/**
 * Calls `query(appContext, params)` while the screen is focused: at first, when the JSON-serializable `params` change,
 * and after each commit. `data` is undefined until the first result and keeps the previous one while the next loads;
 * the returned `params` are those that produced it. `onRefresh`, a stable callback, runs just before the result of a
 * commit replaces earlier data.
 */
export function useLedgerQuery(query, params, { onRefresh } = {}) {
  const appContext = useAppContext();
  const [result, setResult] = useState({ data: undefined, error: null });
  const loadedRef = useRef(null);
  const latestRequestRef = useRef(0);
  const paramsJson = JSON.stringify({ params });

  const loadIfStale = useCallback(async () => {
    const { revision } = useLedgerStore.getState();
    const request = ++latestRequestRef.current;
    const loaded = loadedRef.current;
    if (loaded?.revision === revision && loaded.paramsJson === paramsJson) return;
    try {
      const { params: queryParams } = JSON.parse(paramsJson);
      const data = await query(appContext, queryParams);
      if (request !== latestRequestRef.current) return;
      if (loaded?.paramsJson === paramsJson) onRefresh?.();
      loadedRef.current = { revision, paramsJson };
      setResult({ data, params: queryParams, error: null });
    } catch (error) {
      if (request !== latestRequestRef.current) return;
      loadedRef.current = null;
      setResult({ data: undefined, error });
    }
  }, [appContext, query, paramsJson, onRefresh]);

  useFocusEffect(
    useCallback(() => {
      loadIfStale();
      const unsubscribe = useLedgerStore.subscribe((state, previousState) => {
        if (state.revision !== previousState.revision) loadIfStale();
      });
      // Under a modal that opens at once, the first result is still needed, so only later results are dropped.
      return () => {
        unsubscribe();
        if (loadedRef.current) latestRequestRef.current += 1;
      };
    }, [loadIfStale]),
  );

  return { ...result, isLoading: result.data === undefined && !result.error, retry: loadIfStale };
}
