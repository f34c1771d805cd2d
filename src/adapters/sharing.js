import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/**
 * Opens the system share sheet. Both methods resolve to nothing, also after a cancellation, because the platforms do
 * not report whether anything was sent.
 */
export function createSharing(files) {
  return {
    /** Android reads `mimeType` and iOS reads `uti`. */
    async shareFile(path, { mimeType, uti, title }) {
      const uri = await files.getUri(path);
      if (uri === null) throw new Error(`path ${path} does not exist`);
      await shareAsync(uri, { mimeType, UTI: uti, dialogTitle: title });
    },

    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
