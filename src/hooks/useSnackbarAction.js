import { useCallback } from 'react';
import { showSnackbar } from '../store/snackbarStore';
import { useAction } from './useAction';
import { useFormatters } from './useFormatters';

/** Returns `runAction` for an action that has no form to show its failure in; the snackbar shows it instead. */
export function useSnackbarAction() {
  const { formatError } = useFormatters();
  const onError = useCallback((error) => showSnackbar({ message: formatError(error), isError: true }), [formatError]);
  return useAction({ onError }).runAction;
}
