import { execFileSync } from 'node:child_process';

interface ManifestElement {
  $: Record<string, string>;
}

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: {
    manifest: { manifest: { 'uses-permission': ManifestElement[]; application: [ManifestElement] } };
    gradleProperties: object[];
  };
}

let ios: NativeConfig['ios'];
let android: NativeConfig['android'];

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: __dirname,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  ({ ios, android } = JSON.parse(output)._internal.modResults as NativeConfig);
});

describe('iOS configuration', () => {
  it('explains each permission, and asks for no other', () => {
    const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription:
        'Countersign uses the camera to scan codes and to take photos for your forms.',
      NSFaceIDUsageDescription: 'Countersign uses Face ID to unlock the app and to confirm your approvals.',
      NSLocationWhenInUseUsageDescription:
        'Countersign records your location in a form when you tap its location field.',
      NSMicrophoneUsageDescription: 'Countersign uses the microphone to record voice notes for your forms.',
      NSPhotoLibraryUsageDescription: 'Countersign attaches the photos that you choose to your forms.',
      // expo-dev-launcher adds this key, and removes it in a build phase of release builds.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('has no audio or location background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
  });

  it('has no entitlement for remote notifications', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('refuses cleartext traffic outside the local network', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('registers only the app.countersign scheme', () => {
    const urlTypes = ios.infoPlist.CFBundleURLTypes as { CFBundleURLSchemes: string[] }[];

    expect(new Set(urlTypes.flatMap((urlType) => urlType.CFBundleURLSchemes))).toEqual(
      new Set(['app.countersign']),
    );
  });
});

describe('Android configuration', () => {
  it('declares only the permissions in use', () => {
    const permissions = android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('disables backup', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('refuses cleartext traffic', () => {
    expect(android.manifest.manifest.application[0].$['android:usesCleartextTraffic']).toBe('false');
  });

  it('registers only the app.countersign scheme', () => {
    expect(JSON.stringify(android.manifest.manifest.application).match(/"android:scheme":"[^"]+"/g)).toEqual([
      '"android:scheme":"app.countersign"',
    ]);
  });

  it('raises the storage limit above 6 MB', () => {
    expect(android.gradleProperties).toContainEqual(
      expect.objectContaining({ key: 'AsyncStorage_db_size_in_MB', value: '100' }),
    );
  });
});
