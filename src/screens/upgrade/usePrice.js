import { useCallback, useEffect, useState } from 'react';
import { useAppContext } from '../../hooks/useAppContext';

const LOADING_RESULT = { price: null, error: null };

/** Loads the store's formatted price. Returns `{ price, error, retry }`; both values are null while it loads. */
export function usePrice() {
  const { billing } = useAppContext();
  const [result, setResult] = useState(LOADING_RESULT);

  const loadPrice = useCallback(() => {
    billing.getPrice().then(
      (price) => setResult({ price, error: null }),
      (error) => setResult({ price: null, error }),
    );
  }, [billing]);

  useEffect(loadPrice, [loadPrice]);

  function reloadPrice() {
    setResult(LOADING_RESULT);
    loadPrice();
  }

  return { ...result, retry: reloadPrice };
}
