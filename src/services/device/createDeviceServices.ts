import type { AppServices } from '../AppServices';
import { createAudioService } from './createAudioService';
import { createCameraService } from './createCameraService';
import { createDatePickerService } from './createDatePickerService';
import { createDocumentPickerService } from './createDocumentPickerService';
import { createFileService } from './createFileService';
import { createHapticsService } from './createHapticsService';
import { createLifecycleService } from './createLifecycleService';
import { createLocationService } from './createLocationService';
import { createNetworkService } from './createNetworkService';
import { createPhotoService } from './createPhotoService';
import { createSecureStorageService } from './createSecureStorageService';
import { createStorageService } from './createStorageService';
import { createSystemSettingsService } from './createSystemSettingsService';

export function createDeviceServices(): AppServices {
  return {
    audio: createAudioService(),
    camera: createCameraService(),
    datePicker: createDatePickerService(),
    documentPicker: createDocumentPickerService(),
    files: createFileService(),
    haptics: createHapticsService(),
    lifecycle: createLifecycleService(),
    location: createLocationService(),
    network: createNetworkService(),
    photos: createPhotoService(),
    secureStorage: createSecureStorageService(),
    storage: createStorageService(),
    systemSettings: createSystemSettingsService(),
  };
}
