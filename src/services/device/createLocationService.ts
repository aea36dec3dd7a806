import {
  Accuracy,
  getCurrentPositionAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationService } from '../LocationService';

export function createLocationService(): LocationService {
  return {
    async requestPermission() {
      const { granted, android, ios } = await requestForegroundPermissionsAsync();
      if (!granted) return 'denied';
      return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'approximate' : 'precise';
    },
    isEnabled: () => hasServicesEnabledAsync(),
    async getCurrentFix() {
      const { coords, timestamp } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
      return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy, timestamp };
    },
  };
}
