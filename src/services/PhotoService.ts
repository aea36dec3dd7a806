export interface PhotoService {
  /** Scales the image down to the attachment size and resolves with the URI of a JPEG without EXIF data. */
  preparePhoto(sourceUri: string): Promise<string>;
  /** Opens the photo library and resolves with the picked URIs: none when the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
}
