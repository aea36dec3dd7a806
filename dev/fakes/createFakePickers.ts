import type { DocumentPickerService, PickedDocument } from '../../src/services/DocumentPickerService';
import type { PhotoService } from '../../src/services/PhotoService';
import { SAMPLE_PDF_URI, SAMPLE_PHOTO_URI } from './sampleFiles';

export interface FakePhotos extends PhotoService {
  /** The URIs that the user picks. Empty means that the user cancels. */
  selection: string[];
}

export interface FakeDocumentPicker extends DocumentPickerService {
  /** The documents that the user picks. Empty means that the user cancels. */
  selection: PickedDocument[];
}

export function createFakePhotos(): FakePhotos {
  const photos: FakePhotos = {
    selection: [SAMPLE_PHOTO_URI],
    preparePhoto: async (sourceUri) => sourceUri,
    pickPhotos: async (maxCount) => photos.selection.slice(0, maxCount),
  };
  return photos;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    selection: [{ uri: SAMPLE_PDF_URI, fileName: 'Delivery note.pdf', mimeType: 'application/pdf' }],
    pickDocuments: async () => picker.selection,
  };
  return picker;
}
