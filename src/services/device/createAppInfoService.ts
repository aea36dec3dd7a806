import Constants from 'expo-constants';
import * as Device from 'expo-device';

import type { AppInfoService } from '../AppInfoService';

export function createAppInfoService({ allowsHttp }: { allowsHttp: boolean }): AppInfoService {
  return {
    version: Constants.expoConfig?.version ?? '',
    // The model, because the name that the owner gave the device is personal data.
    deviceName: Device.modelName ?? 'Phone',
    allowsHttp,
  };
}
