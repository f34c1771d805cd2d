import { useEffect } from 'react';
import { clearExportFiles } from '../../services/exportFiles';
import { useAppContext } from '../useAppContext';

/** Removes the files that earlier launches wrote for the share sheet. */
export function useExportCleanup() {
  const appContext = useAppContext();
  useEffect(() => {
    clearExportFiles(appContext).catch((error) => console.warn('clearExportFiles failed at launch', error));
  }, [appContext]);
}
