import * as LocalAuthentication from 'expo-local-authentication';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import type {
  BiometricCapability,
  BiometricKind,
  BiometricRejection,
  BiometricsService,
} from '../BiometricsService';

const ITEM_KEY = 'biometric-keys';

function buildItemOptions(authenticationPrompt?: string): SecureStore.SecureStoreOptions {
  return {
    // Android keeps one keystore key per service, so the tokens must not share this one.
    keychainService: 'app.countersign.biometric',
    keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    requireAuthentication: true,
    authenticationPrompt,
  };
}

/** How expo-secure-store words Android's ERROR_CANCELED: the system closed the prompt. */
const SYSTEM_CANCELLATION_MESSAGE = 'Unknown error (code: 5)';

/** expo-secure-store distinguishes its prompt errors by message only. */
function classifyRejection(error: unknown): BiometricRejection {
  const message = error instanceof Error ? error.message : '';
  if (message.includes('User canceled') || message.includes(SYSTEM_CANCELLATION_MESSAGE)) return 'cancelled';
  return message.includes('Lockout') ? 'lockedOut' : 'failed';
}

async function getBiometricStatus(): Promise<BiometricCapability['status']> {
  if (SecureStore.canUseBiometricAuthentication()) return 'available';
  if (!(await LocalAuthentication.hasHardwareAsync())) return 'noHardware';
  // Enrolled but unusable means a lockout on iOS, and a weak biometric on Android.
  const isEnrolled = await LocalAuthentication.isEnrolledAsync();
  return isEnrolled && Platform.OS === 'ios' ? 'lockedOut' : 'notEnrolled';
}

async function getBiometricKind(): Promise<BiometricKind> {
  const types = await LocalAuthentication.supportedAuthenticationTypesAsync();
  if (types.length !== 1) return 'unspecified';
  if (types[0] === LocalAuthentication.AuthenticationType.FINGERPRINT) return 'fingerprint';
  return types[0] === LocalAuthentication.AuthenticationType.FACIAL_RECOGNITION ? 'face' : 'unspecified';
}

export function createBiometricsService(): BiometricsService {
  return {
    getCapability: async () => ({ status: await getBiometricStatus(), kind: await getBiometricKind() }),
    async readItem(promptMessage) {
      try {
        const value = await SecureStore.getItemAsync(ITEM_KEY, buildItemOptions(promptMessage));
        return value === null ? { status: 'missing' } : { status: 'passed', value };
      } catch (error) {
        const isLockedOut = (await getBiometricStatus()) === 'lockedOut';
        return { status: isLockedOut ? 'lockedOut' : classifyRejection(error) };
      }
    },
    async writeItem(value, promptMessage) {
      try {
        await SecureStore.setItemAsync(ITEM_KEY, value, buildItemOptions(promptMessage));
        return { status: 'written' };
      } catch (error) {
        return { status: classifyRejection(error) };
      }
    },
    deleteItem: () => SecureStore.deleteItemAsync(ITEM_KEY, buildItemOptions()),
  };
}
