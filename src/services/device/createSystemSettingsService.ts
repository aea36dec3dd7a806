import { Linking } from 'react-native';

import type { SystemSettingsService } from '../SystemSettingsService';

export function createSystemSettingsService(): SystemSettingsService {
  return { open: () => Linking.openSettings() };
}
