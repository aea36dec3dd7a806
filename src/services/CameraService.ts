import type { ComponentType, Ref } from 'react';

import type { Barcode } from '../lib/barcode';

export interface CameraFeedHandle {
  /** Resolves with the URI of an unscaled photo in the cache. Call it only after `onReady`. */
  takePhoto(): Promise<string>;
}

export interface CameraFeedProps {
  ref?: Ref<CameraFeedHandle>;
  isTorchOn: boolean;
  /** Turns barcode detection on. Called repeatedly while a code is in view. */
  onBarcode?: (barcode: Barcode) => void;
  onReady?: () => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

export interface CameraService {
  /** Prompts on first use, and resolves with whether the permission is granted. */
  requestPermission(): Promise<boolean>;
  /** Resolves with whether the permission is granted, without prompting. */
  hasPermission(): Promise<boolean>;
  /** The rear camera's live picture. It fills its parent. */
  Feed: ComponentType<CameraFeedProps>;
}
