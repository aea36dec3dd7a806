import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createScreenPrivacyService } from './createScreenPrivacyService';

jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  allowScreenCaptureAsync: jest.fn(),
}));

const [enableProtection, disableProtection] =
  Platform.OS === 'ios'
    ? [ScreenCapture.enableAppSwitcherProtectionAsync, ScreenCapture.disableAppSwitcherProtectionAsync]
    : [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync];

it('enables the protection of the platform until it is released', () => {
  const release = createScreenPrivacyService().protectAppSwitcher();
  expect(enableProtection).toHaveBeenCalledTimes(1);
  expect(disableProtection).not.toHaveBeenCalled();

  release();
  expect(disableProtection).toHaveBeenCalledTimes(1);
});
