import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPickerService } from '../DocumentPickerService';

export function createDocumentPickerService(): DocumentPickerService {
  return {
    async pickDocuments() {
      const result = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
      return (result.assets ?? []).map(({ uri, name, mimeType }) => ({
        uri,
        fileName: name,
        mimeType: mimeType ?? 'application/octet-stream',
      }));
    },
  };
}
