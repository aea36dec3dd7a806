export interface PickedDocument {
  /** A copy in the cache, which the caller may move. */
  uri: string;
  fileName: string;
  mimeType: string;
}

export interface DocumentPickerService {
  /** Opens the system's file picker. Resolves with no documents when the user cancels. */
  pickDocuments(): Promise<PickedDocument[]>;
}
