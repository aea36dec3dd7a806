import type { SystemSettingsService } from '../../src/services/SystemSettingsService';

export interface FakeSystemSettings extends SystemSettingsService {
  getOpenCount(): number;
}

export function createFakeSystemSettings(): FakeSystemSettings {
  let openCount = 0;
  return {
    open: async () => void (openCount += 1),
    getOpenCount: () => openCount,
  };
}
