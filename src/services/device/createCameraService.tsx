import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraFeedProps, CameraService } from '../CameraService';

// Android may report an EAN-13 code with a leading zero as `upc_a`.
const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr', 'ean13', 'upc_a', 'code128', 'datamatrix'] };

/** On Android `data` is a display value, and a missing native value arrives as the string "null". */
function getBarcodeText({ raw, data }: BarcodeScanningResult): string | undefined {
  return [raw, data].find((text) => text && text !== 'null');
}

function CameraFeed({ ref, isTorchOn, onBarcode, onReady, onError }: CameraFeedProps) {
  const cameraView = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const picture = await cameraView.current?.takePictureAsync();
      if (!picture) throw new Error('takePictureAsync returned no picture');
      return picture.uri;
    },
  }));

  function reportBarcode(result: BarcodeScanningResult) {
    const text = getBarcodeText(result);
    if (text) onBarcode?.({ type: result.type, text });
  }

  return (
    <CameraView
      ref={cameraView}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onBarcode && reportBarcode}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export function createCameraService(): CameraService {
  return {
    requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
    Feed: CameraFeed,
  };
}
