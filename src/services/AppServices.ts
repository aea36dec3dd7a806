import type { FileService } from './FileService';
import type { HapticsService } from './HapticsService';
import type { LifecycleService } from './LifecycleService';
import type { NetworkService } from './NetworkService';
import type { SecureStorageService } from './SecureStorageService';
import type { StorageService } from './StorageService';

/** Everything the app needs from the device. The entry point supplies the implementations. */
export interface AppServices {
  files: FileService;
  haptics: HapticsService;
  lifecycle: LifecycleService;
  network: NetworkService;
  secureStorage: SecureStorageService;
  storage: StorageService;
}
