import { useNavigation } from '@react-navigation/native';

import type { Attachment } from '../api/api.types';

/** Returns a function that opens a file in the document viewer. */
export function useOpenAttachment() {
  const navigation = useNavigation();
  return ({ id, fileName, mimeType, durationSec }: Attachment) =>
    navigation.navigate('DocumentViewer', { attachmentId: id, fileName, mimeType, durationSec });
}
