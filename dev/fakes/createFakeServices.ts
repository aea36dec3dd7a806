import type { AppServices } from '../../src/services/AppServices';
import { createFakeAudio } from './createFakeAudio';
import { createFakeAuthorization } from './createFakeAuthorization';
import { createFakeBiometrics } from './createFakeBiometrics';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClock } from './createFakeClock';
import { createFakeCrashReports } from './createFakeCrashReports';
import { createFakeDatePicker } from './createFakeDatePicker';
import { createFakeFiles } from './createFakeFiles';
import { createFakeHaptics } from './createFakeHaptics';
import { createFakeLifecycle } from './createFakeLifecycle';
import { createFakeLinks } from './createFakeLinks';
import { createFakeLocation } from './createFakeLocation';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakePdf } from './createFakePdf';
import { createFakeDocumentPicker, createFakePhotos } from './createFakePickers';
import { createFakeScreenPrivacy } from './createFakeScreenPrivacy';
import { createFakePush } from './createFakePush';
import { createFakeSharing } from './createFakeSharing';
import { createFakeSecureStorage, createFakeStorage, type RowStore } from './createFakeStorage';
import { createFakeSystemSettings } from './createFakeSystemSettings';

export interface FakeServicesOptions {
  /** Returns the named store in which a fake keeps what survives a restart. Defaults to memory. */
  openRowStore?: (name: string) => RowStore;
}

/** Creates one simulated device. Rendering the app again with the same object is a restart. */
export function createFakeServices({ openRowStore = () => new Map() }: FakeServicesOptions = {}) {
  return {
    appInfo: { version: '1.0.0', deviceName: 'Preview device', allowsHttp: true },
    audio: createFakeAudio(),
    authorization: createFakeAuthorization(),
    biometrics: createFakeBiometrics(openRowStore('biometrics')),
    camera: createFakeCamera(),
    clock: createFakeClock(),
    crashReports: createFakeCrashReports(),
    datePicker: createFakeDatePicker(),
    documentPicker: createFakeDocumentPicker(),
    files: createFakeFiles(openRowStore('files')),
    haptics: createFakeHaptics(),
    lifecycle: createFakeLifecycle(),
    links: createFakeLinks(),
    location: createFakeLocation(),
    network: createFakeNetwork(),
    pdf: createFakePdf(),
    photos: createFakePhotos(),
    screenPrivacy: createFakeScreenPrivacy(),
    push: createFakePush(),
    secureStorage: createFakeSecureStorage(openRowStore('secure')),
    sharing: createFakeSharing(),
    storage: createFakeStorage(openRowStore('storage')),
    systemSettings: createFakeSystemSettings(),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
