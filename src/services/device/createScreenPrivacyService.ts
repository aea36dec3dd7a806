import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyService } from '../ScreenPrivacyService';

const MAX_BLUR_INTENSITY = 1;

export function createScreenPrivacyService(): ScreenPrivacyService {
  return {
    protectAppSwitcher() {
      if (Platform.OS === 'ios') {
        void ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
        return () => void ScreenCapture.disableAppSwitcherProtectionAsync();
      }
      // Android takes its snapshot before JavaScript learns that the app has left.
      void ScreenCapture.preventScreenCaptureAsync();
      return () => void ScreenCapture.allowScreenCaptureAsync();
    },
  };
}
