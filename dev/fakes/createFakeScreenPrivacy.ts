import type { ScreenPrivacyService } from '../../src/services/ScreenPrivacyService';

export interface FakeScreenPrivacy extends ScreenPrivacyService {
  isProtected(): boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  let isProtected = false;
  return {
    isProtected: () => isProtected,
    protectAppSwitcher() {
      isProtected = true;
      return () => void (isProtected = false);
    },
  };
}
