import { useState } from 'react';
import { useLedgerQuery } from '../../../hooks/useLedgerQuery';
import { getAttachmentUri } from '../../../services/attachments';

/** Returns the `imageProps` of an expo-image, and `isMissing` when the file is absent or cannot be decoded. */
export function useAttachmentImage({ localPath }) {
  const { data: uri, isLoading } = useLedgerQuery(getAttachmentUri, localPath);
  const [hasFailed, setHasFailed] = useState(false);
  return {
    isMissing: hasFailed || (!isLoading && !uri),
    // A disk cache would keep a copy of a photo after its file is purged.
    imageProps: { source: uri ? { uri } : null, cachePolicy: 'memory', onError: () => setHasFailed(true) },
  };
}
