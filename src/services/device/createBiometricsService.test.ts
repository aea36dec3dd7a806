import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { createBiometricsService } from './createBiometricsService';

jest.mock('expo-secure-store', () => ({
  canUseBiometricAuthentication: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-local-authentication', () => ({
  AuthenticationType: { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 },
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FINGERPRINT, FACIAL_RECOGNITION } = LocalAuthentication.AuthenticationType;
const biometrics = createBiometricsService();

function configureDevice({ isUsable = true, hasHardware = true, isEnrolled = true, types = [FINGERPRINT] }) {
  jest.mocked(SecureStore.canUseBiometricAuthentication).mockReturnValue(isUsable);
  jest.mocked(LocalAuthentication.hasHardwareAsync).mockResolvedValue(hasHardware);
  jest.mocked(LocalAuthentication.isEnrolledAsync).mockResolvedValue(isEnrolled);
  jest.mocked(LocalAuthentication.supportedAuthenticationTypesAsync).mockResolvedValue(types);
}

beforeEach(() => configureDevice({}));

it.each([
  [{}, 'available'],
  [{ isUsable: false, hasHardware: false, isEnrolled: false }, 'noHardware'],
  [{ isUsable: false, isEnrolled: false }, 'notEnrolled'],
  [{ isUsable: false }, Platform.OS === 'ios' ? 'lockedOut' : 'notEnrolled'],
])('reports device %j as %s', async (device, status) => {
  configureDevice(device);
  await expect(biometrics.getCapability()).resolves.toMatchObject({ status });
});

it.each([
  [[FINGERPRINT], 'fingerprint'],
  [[FACIAL_RECOGNITION], 'face'],
  [[FINGERPRINT, FACIAL_RECOGNITION], 'unspecified'],
])('names sensors %j as %s', async (types, kind) => {
  configureDevice({ types });
  await expect(biometrics.getCapability()).resolves.toMatchObject({ kind });
});

it('binds the item to biometrics in a keychain service of its own', async () => {
  await biometrics.writeItem('{}', 'Turn on');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    expect.any(String),
    '{}',
    expect.objectContaining({ requireAuthentication: true, keychainService: 'app.countersign.biometric' }),
  );
});

it('reports the item as missing after an enrolment change', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);
  await expect(biometrics.readItem('Unlock')).resolves.toEqual({ status: 'missing' });
});

it.each([
  ['User canceled the operation.', 'cancelled'],
  ['Could not Authenticate the user: User canceled the authentication. Cancel', 'cancelled'],
  ['Could not Authenticate the user: Unknown error (code: 5). Fingerprint operation canceled.', 'cancelled'],
  ['Could not Authenticate the user: Lockout. Too many attempts.', 'lockedOut'],
  ['Authentication failed. Provided passphrase/PIN is incorrect', 'failed'],
])('classifies the error %j as %s', async (message, status) => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error(message));
  await expect(biometrics.readItem('Unlock')).resolves.toEqual({ status });
});
