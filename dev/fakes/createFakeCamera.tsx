import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import type { Barcode } from '../../src/lib/barcode';
import { createEmitter } from '../../src/lib/emitter';
import type { CameraFeedProps, CameraService } from '../../src/services/CameraService';
import { SAMPLE_PHOTO_URI } from './sampleFiles';

export interface FakeCamera extends CameraService {
  faults: { isPermissionDenied: boolean; isUnavailable: boolean };
  /** Holds a code in front of the camera. Like a real one, the feed reports it more than once. */
  showBarcode(text: string, type?: string): void;
}

export function createFakeCamera(): FakeCamera {
  const faults = { isPermissionDenied: false, isUnavailable: false };
  const barcodes = createEmitter<Barcode>();

  function Feed({ ref, isTorchOn, onBarcode, onReady, onError }: CameraFeedProps) {
    const reportStart = useEffectEvent(() => (faults.isUnavailable ? onError() : onReady?.()));
    useEffect(() => reportStart(), []);
    useEffect(() => onBarcode && barcodes.subscribe(onBarcode), [onBarcode]);
    useImperativeHandle(ref, () => ({ takePhoto: async () => SAMPLE_PHOTO_URI }));

    return (
      <View
        testID="camera-feed"
        aria-hidden
        style={[StyleSheet.absoluteFill, { opacity: isTorchOn ? 1 : 0.7 }]}
      >
        <Image source={{ uri: SAMPLE_PHOTO_URI }} style={StyleSheet.absoluteFill} />
      </View>
    );
  }

  const hasPermission = async () => !faults.isPermissionDenied;
  return {
    faults,
    Feed,
    hasPermission,
    requestPermission: hasPermission,
    showBarcode(text, type = 'qr') {
      barcodes.emit({ type, text });
      barcodes.emit({ type, text });
    },
  };
}
