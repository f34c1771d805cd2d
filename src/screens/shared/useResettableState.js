import { useState } from 'react';

/** Like `useState`, but the value returns to `initialValue` when the identity of `resetKey` changes. */
export function useResettableState(initialValue, resetKey) {
  const [state, setState] = useState(null);
  const value = state && state.resetKey === resetKey ? state.value : initialValue;
  return [value, (nextValue) => setState({ resetKey, value: nextValue })];
}
