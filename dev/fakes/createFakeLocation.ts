import type { LocationPermission, LocationService } from '../../src/services/LocationService';

export type FakeLocationSignal = 'good' | 'weak' | 'stale' | 'none' | 'off';

export interface FakeLocation extends LocationService {
  state: { permission: LocationPermission; signal: FakeLocationSignal };
}

export function createFakeLocation(): FakeLocation {
  const state: FakeLocation['state'] = { permission: 'precise', signal: 'good' };
  return {
    state,
    requestPermission: async () => state.permission,
    isEnabled: async () => state.signal !== 'off',
    async getCurrentFix() {
      if (state.signal === 'none') return new Promise(() => undefined);
      return {
        lat: 51.949,
        lon: 4.1453,
        accuracyM: state.signal === 'weak' ? 240 : 8,
        timestamp: Date.now() - (state.signal === 'stale' ? 90_000 : 0),
      };
    },
  };
}
