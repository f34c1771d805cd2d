import { shareStatement } from '../services/documents/statement';
import { useAction } from './useAction';

/** `sharePdf({ entryId })` or `sharePdf({ personId })` prints that statement and opens the share sheet with it. */
export function useSharePdf() {
  const { runAction, isRunning, error } = useAction();
  const sharePdf = (subject) => runAction((appContext) => shareStatement(appContext, subject));
  return { sharePdf, isRunning, error };
}
