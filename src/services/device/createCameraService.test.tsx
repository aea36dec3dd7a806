import { render } from '@testing-library/react-native';
import { Camera, type CameraViewProps } from 'expo-camera';
import { createRef } from 'react';

import type { CameraFeedHandle, CameraFeedProps } from '../CameraService';
import { createCameraService } from './createCameraService';

const mockRenderCameraView = jest.fn<void, [CameraViewProps]>();

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  class CameraView extends Component<CameraViewProps> {
    takePictureAsync = async () => ({ uri: 'file:///cache/capture.jpg' });
    render() {
      mockRenderCameraView(this.props);
      return null;
    }
  }
  return {
    CameraView,
    Camera: {
      requestCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
      getCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
    },
  };
});

const camera = createCameraService();

function renderFeed(props: Partial<CameraFeedProps>): CameraViewProps {
  render(<camera.Feed isTorchOn={false} onError={jest.fn()} {...props} />);
  return mockRenderCameraView.mock.lastCall![0];
}

function emitBarcode(result: { data: string; raw?: string }) {
  const onBarcode = jest.fn();
  const bounds = { origin: { x: 0, y: 0 }, size: { width: 1, height: 1 } };
  renderFeed({ onBarcode }).onBarcodeScanned?.({ type: 'qr', cornerPoints: [], bounds, ...result });
  return onBarcode;
}

beforeEach(() => jest.clearAllMocks());

it('detects QR, EAN-13, UPC-A, Code 128 and Data Matrix', () => {
  expect(renderFeed({ onBarcode: jest.fn() }).barcodeScannerSettings).toEqual({
    barcodeTypes: ['qr', 'ean13', 'upc_a', 'code128', 'datamatrix'],
  });
});

it('leaves detection off without an onBarcode handler', () => {
  expect(renderFeed({}).onBarcodeScanned).toBeUndefined();
});

it.each([
  [{ data: 'harbor', raw: 'WIFI:S:harbor;;' }, 'WIFI:S:harbor;;'],
  [{ data: 'AS-004512' }, 'AS-004512'],
  [{ data: 'AS-004512', raw: 'null' }, 'AS-004512'],
])('reports %j as %s', (result, text) => {
  expect(emitBarcode(result)).toHaveBeenCalledWith({ type: 'qr', text });
});

it('ignores a barcode without a native value', () => {
  expect(emitBarcode({ data: 'null', raw: 'null' })).not.toHaveBeenCalled();
});

it('switches the torch on', () => {
  expect(renderFeed({ isTorchOn: true }).enableTorch).toBe(true);
});

it('resolves takePhoto with the URI of the capture', async () => {
  const ref = createRef<CameraFeedHandle>();
  renderFeed({ ref });
  await expect(ref.current?.takePhoto()).resolves.toBe('file:///cache/capture.jpg');
});

it('reports a denied permission', async () => {
  await expect(camera.requestPermission()).resolves.toBe(false);
});

it('reads the permission without prompting', async () => {
  await expect(camera.hasPermission()).resolves.toBe(true);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});
