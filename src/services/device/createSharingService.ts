import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sanitizeFileName } from '../../lib/fileNames';
import { SHARED_COPY_DIRECTORY, type SharingService } from '../SharingService';

export function createSharingService(): SharingService {
  return {
    async shareFile({ path, fileName, mimeType }) {
      // The share sheet takes the name from the URI, so it gets a renamed copy. The copy stays
      // beside its source, and is deleted with it or when the next file is shared.
      const source = new File(Paths.document, path);
      const copyDirectory = new Directory(source.parentDirectory, SHARED_COPY_DIRECTORY);
      if (copyDirectory.exists) copyDirectory.delete();
      copyDirectory.create();
      const copy = new File(copyDirectory, sanitizeFileName(fileName));
      await source.copy(copy);
      await shareAsync(copy.uri, { mimeType, dialogTitle: fileName });
    },
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
