import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';

import { createLocationService } from './createLocationService';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const location = createLocationService();

it.each([
  [{ granted: false }, 'denied'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'precise'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: true, ios: { accuracy: 'full' } }, 'precise'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
])('maps the permission response %j to %s', async (response, expected) => {
  (requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue(response);
  await expect(location.requestPermission()).resolves.toBe(expected);
});

it('takes a high-accuracy fix and keeps an unknown accuracy as null', async () => {
  (getCurrentPositionAsync as jest.Mock).mockResolvedValue({
    coords: { latitude: 51.949, longitude: 4.1453, accuracy: null },
    timestamp: 1000,
  });
  await expect(location.getCurrentFix()).resolves.toEqual({
    lat: 51.949,
    lon: 4.1453,
    accuracyM: null,
    timestamp: 1000,
  });
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Accuracy.High });
});
