import type { AppInfoService } from './AppInfoService';
import type { AudioService } from './AudioService';
import type { AuthorizationService } from './AuthorizationService';
import type { BiometricsService } from './BiometricsService';
import type { CameraService } from './CameraService';
import type { ClockService } from './ClockService';
import type { CrashReportService } from './CrashReportService';
import type { DatePickerService } from './DatePickerService';
import type { DocumentPickerService } from './DocumentPickerService';
import type { FileService } from './FileService';
import type { HapticsService } from './HapticsService';
import type { LifecycleService } from './LifecycleService';
import type { LinkService } from './LinkService';
import type { LocationService } from './LocationService';
import type { NetworkService } from './NetworkService';
import type { PhotoService } from './PhotoService';
import type { ScreenPrivacyService } from './ScreenPrivacyService';
import type { PushService } from './PushService';
import type { SecureStorageService } from './SecureStorageService';
import type { StorageService } from './StorageService';
import type { SystemSettingsService } from './SystemSettingsService';

/** Everything the app needs from the device. The entry point supplies the implementations. */
export interface AppServices {
  appInfo: AppInfoService;
  audio: AudioService;
  authorization: AuthorizationService;
  biometrics: BiometricsService;
  camera: CameraService;
  clock: ClockService;
  crashReports: CrashReportService;
  datePicker: DatePickerService;
  documentPicker: DocumentPickerService;
  files: FileService;
  haptics: HapticsService;
  lifecycle: LifecycleService;
  links: LinkService;
  location: LocationService;
  network: NetworkService;
  photos: PhotoService;
  screenPrivacy: ScreenPrivacyService;
  push: PushService;
  secureStorage: SecureStorageService;
  storage: StorageService;
  systemSettings: SystemSettingsService;
}
