import type { AppServices } from '../AppServices';
import { createAppInfoService } from './createAppInfoService';
import { createAudioService } from './createAudioService';
import { createAuthorizationService } from './createAuthorizationService';
import { createBiometricsService } from './createBiometricsService';
import { createCameraService } from './createCameraService';
import { createClockService } from './createClockService';
import { createCrashReportService } from './createCrashReportService';
import { createDatePickerService } from './createDatePickerService';
import { createDocumentPickerService } from './createDocumentPickerService';
import { createFileService } from './createFileService';
import { createHapticsService } from './createHapticsService';
import { createLifecycleService } from './createLifecycleService';
import { createLinkService } from './createLinkService';
import { createLocationService } from './createLocationService';
import { createNetworkService } from './createNetworkService';
import { createPdfService } from './createPdfService';
import { createPhotoService } from './createPhotoService';
import { createScreenPrivacyService } from './createScreenPrivacyService';
import { createPushService } from './createPushService';
import { createSecureStorageService } from './createSecureStorageService';
import { createSharingService } from './createSharingService';
import { createStorageService } from './createStorageService';
import { createSystemSettingsService } from './createSystemSettingsService';

export function createDeviceServices(): AppServices {
  return {
    appInfo: createAppInfoService({ allowsHttp: __DEV__ }),
    audio: createAudioService(),
    authorization: createAuthorizationService(),
    biometrics: createBiometricsService(),
    camera: createCameraService(),
    clock: createClockService(),
    crashReports: createCrashReportService({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
    datePicker: createDatePickerService(),
    documentPicker: createDocumentPickerService(),
    files: createFileService(),
    haptics: createHapticsService(),
    lifecycle: createLifecycleService(),
    links: createLinkService(),
    location: createLocationService(),
    network: createNetworkService(),
    pdf: createPdfService(),
    photos: createPhotoService(),
    screenPrivacy: createScreenPrivacyService(),
    push: createPushService(),
    secureStorage: createSecureStorageService(),
    sharing: createSharingService(),
    storage: createStorageService(),
    systemSettings: createSystemSettingsService(),
  };
}
