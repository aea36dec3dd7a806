import type { AudioService } from './AudioService';
import type { CameraService } from './CameraService';
import type { DatePickerService } from './DatePickerService';
import type { DocumentPickerService } from './DocumentPickerService';
import type { FileService } from './FileService';
import type { HapticsService } from './HapticsService';
import type { LifecycleService } from './LifecycleService';
import type { LocationService } from './LocationService';
import type { NetworkService } from './NetworkService';
import type { PhotoService } from './PhotoService';
import type { SecureStorageService } from './SecureStorageService';
import type { StorageService } from './StorageService';
import type { SystemSettingsService } from './SystemSettingsService';

/** Everything the app needs from the device. The entry point supplies the implementations. */
export interface AppServices {
  audio: AudioService;
  camera: CameraService;
  datePicker: DatePickerService;
  documentPicker: DocumentPickerService;
  files: FileService;
  haptics: HapticsService;
  lifecycle: LifecycleService;
  location: LocationService;
  network: NetworkService;
  photos: PhotoService;
  secureStorage: SecureStorageService;
  storage: StorageService;
  systemSettings: SystemSettingsService;
}
