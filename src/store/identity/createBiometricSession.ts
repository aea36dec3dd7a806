import { createEmitter, type Unsubscribe } from '../../lib/emitter';
import type { AppServices } from '../../services/AppServices';
import type { BiometricRejection } from '../../services/BiometricsService';
import type { Connection } from '../app/connectionsSlice';

export const MAX_REJECTION_COUNT = 3;
const BACKGROUND_TIMEOUT_MS = 5 * 60 * 1000;

/** Biometric keys by connection id: the content of the biometric-bound item. */
type BiometricKeys = Record<string, string>;

export interface BiometricOffer {
  connectionId: string;
  biometricKey: string;
}

/** Lives in memory only, until a restart or the background timeout. */
export interface BiometricSessionState {
  releasedKeys: BiometricKeys;
  /** Connections that a biometric check or a sign-in has unlocked. */
  unlockedIds: string[];
  /** Consecutive prompts that ended without a match. */
  rejectionCount: number;
  /** A new key that waits for the user's answer to the biometric offer. */
  offer: BiometricOffer | null;
}

export type BiometricCheckStatus = 'passed' | 'missing' | BiometricRejection;

interface BiometricSessionOptions {
  services: Pick<AppServices, 'biometrics' | 'clock' | 'lifecycle'>;
  getConnections(): Connection[];
  updateConnection(
    id: string,
    changes: Pick<Partial<Connection>, 'biometricEnabled' | 'hasBiometricKey'>,
  ): void;
}

export function isConnectionLocked(connection: Connection, state: BiometricSessionState): boolean {
  return connection.isSignedIn && connection.biometricEnabled && !state.unlockedIds.includes(connection.id);
}

function filterKeys(keys: BiometricKeys, shouldKeep: (connectionId: string) => boolean): BiometricKeys {
  return Object.fromEntries(Object.entries(keys).filter(([connectionId]) => shouldKeep(connectionId)));
}

/** Owns the biometric-bound item, the keys that reading it released, and the lock state. */
export function createBiometricSession({
  services,
  getConnections,
  updateConnection,
}: BiometricSessionOptions) {
  const { biometrics, clock, lifecycle } = services;
  const changes = createEmitter();
  let state: BiometricSessionState = { releasedKeys: {}, unlockedIds: [], rejectionCount: 0, offer: null };

  function updateState(update: Partial<BiometricSessionState>) {
    state = { ...state, ...update };
    changes.emit();
  }

  function listOtherKeyOwnerIds(connectionId: string): string[] {
    return getConnections()
      .filter(
        ({ id, biometricEnabled, hasBiometricKey }) =>
          id !== connectionId && (biometricEnabled || hasBiometricKey),
      )
      .map(({ id }) => id);
  }

  async function readKeys(promptMessage: string): Promise<BiometricKeys | BiometricRejection> {
    const result = await biometrics.readItem(promptMessage);
    if (result.status !== 'passed' && result.status !== 'missing') return result.status;

    const keys: BiometricKeys = result.status === 'passed' ? JSON.parse(result.value) : {};
    for (const { id, hasBiometricKey } of getConnections()) {
      // biometricEnabled stays set, so a connection that lost its key stays locked until a sign-in.
      if (hasBiometricKey && !keys[id]) updateConnection(id, { hasBiometricKey: false });
    }
    return keys;
  }

  function discardReleasedKey(connectionId: string) {
    updateState({ releasedKeys: filterKeys(state.releasedKeys, (id) => id !== connectionId) });
  }

  function markUnlocked(connectionId: string) {
    updateState({ unlockedIds: [...state.unlockedIds, connectionId], rejectionCount: 0 });
  }

  /** Records that the server no longer accepts the stored key. The item still unlocks the app. */
  function invalidateKey(connectionId: string) {
    discardReleasedKey(connectionId);
    updateConnection(connectionId, { hasBiometricKey: false });
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    markUnlocked,
    invalidateKey,
    setOffer: (offer: BiometricOffer | null) => updateState({ offer }),

    /** Prompts once. A match unlocks every connection that has a key in the item. */
    async runCheck(connectionId: string, promptMessage: string): Promise<BiometricCheckStatus> {
      const keys = await readKeys(promptMessage);
      if (typeof keys === 'string') {
        updateState({
          rejectionCount: keys === 'lockedOut' ? MAX_REJECTION_COUNT : state.rejectionCount + 1,
        });
        return keys;
      }
      const unlockedIds = [...state.unlockedIds, ...Object.keys(keys)];
      updateState({ releasedKeys: keys, unlockedIds, rejectionCount: 0 });
      return keys[connectionId] ? 'passed' : 'missing';
    },

    /** Adds the offered key to the item. It is not released, because iOS creates an item with no prompt. */
    async storeKey({ connectionId, biometricKey }: BiometricOffer, promptMessage: string) {
      const otherIds = listOtherKeyOwnerIds(connectionId);
      const storedKeys = otherIds.length > 0 ? await readKeys(promptMessage) : {};
      if (typeof storedKeys === 'string') return storedKeys;

      const otherKeys = filterKeys(storedKeys, (id) => otherIds.includes(id));
      // iOS can neither update nor replace an item that an enrolment change has invalidated.
      if (Object.keys(otherKeys).length === 0) await biometrics.deleteItem();
      const value = JSON.stringify({ ...otherKeys, [connectionId]: biometricKey });
      const { status } = await biometrics.writeItem(value, promptMessage);
      if (status === 'written') {
        discardReleasedKey(connectionId);
        updateConnection(connectionId, { hasBiometricKey: true });
      }
      return status;
    },

    /**
     * Ends biometrics for a connection whose session has ended. Rewriting the item would prompt,
     * so a revoked key that shares it with others is dropped by the next `storeKey`.
     */
    async removeKey(connectionId: string) {
      discardReleasedKey(connectionId);
      updateConnection(connectionId, { biometricEnabled: false, hasBiometricKey: false });
      if (listOtherKeyOwnerIds(connectionId).length === 0) await biometrics.deleteItem();
    },

    watchBackgroundTimeout(): Unsubscribe {
      let backgroundedAtMs: number | null = null;
      return lifecycle.onChange((lifecycleState) => {
        const nowMs = clock.getElapsedMs();
        if (backgroundedAtMs !== null && nowMs - backgroundedAtMs > BACKGROUND_TIMEOUT_MS) {
          updateState({ releasedKeys: {}, unlockedIds: [], offer: null });
        }
        if (lifecycleState === 'background') backgroundedAtMs ??= nowMs;
        if (lifecycleState === 'active') backgroundedAtMs = null;
      });
    },
  };
}

export type BiometricSession = ReturnType<typeof createBiometricSession>;
