import { createFakeBiometrics } from '../../../dev/fakes/createFakeBiometrics';
import { createFakeClock } from '../../../dev/fakes/createFakeClock';
import { createFakeLifecycle } from '../../../dev/fakes/createFakeLifecycle';
import type { Connection } from '../app/connectionsSlice';
import { createBiometricSession, isConnectionLocked, MAX_REJECTION_COUNT } from './createBiometricSession';

const MINUTE_MS = 60_000;

function createConnection(id: string): Connection {
  const serverUrl = `https://${id}.example`;
  return {
    id,
    name: id,
    serverUrl,
    serverVersion: '1.0.0',
    createdAt: '',
    isSignedIn: true,
    biometricEnabled: false,
  };
}

/** Connections `a` and `b` have biometric unlock on and are locked. Connection `c` has it off. */
async function createLockedDevice() {
  const services = {
    biometrics: createFakeBiometrics(),
    clock: createFakeClock(),
    lifecycle: createFakeLifecycle(),
  };
  const connections = { a: createConnection('a'), b: createConnection('b'), c: createConnection('c') };
  type ConnectionId = keyof typeof connections;
  const session = createBiometricSession({
    services,
    getConnections: () => Object.values(connections),
    updateConnection: (id, changes) => Object.assign(connections[id as ConnectionId], changes),
  });
  session.watchBackgroundTimeout();

  async function enableUnlock(connectionId: ConnectionId) {
    await session.storeKey({ connectionId, biometricKey: `key-${connectionId}` }, 'Turn on');
    connections[connectionId].biometricEnabled = true;
  }
  await enableUnlock('a');
  await enableUnlock('b');

  return {
    ...services,
    connections,
    session,
    enableUnlock,
    isLocked: (id: ConnectionId) => isConnectionLocked(connections[id], session.getState()),
    readStoredKeys: () => JSON.parse(services.biometrics.rows.get('item') ?? 'null'),
    stayInState(state: 'background' | 'inactive', durationMs: number) {
      services.lifecycle.setState(state);
      services.clock.advance(durationMs);
      services.lifecycle.setState('active');
    },
  };
}

describe('the check', () => {
  it('releases the keys of every connection with one prompt', async () => {
    const { session, biometrics, isLocked } = await createLockedDevice();
    const previousPromptCount = biometrics.getPromptCount();

    await session.runCheck('a', 'Unlock');

    expect(biometrics.getPromptCount()).toBe(previousPromptCount + 1);
    expect(session.getState().releasedKeys).toEqual({ a: 'key-a', b: 'key-b' });
    expect(isLocked('b')).toBe(false);
  });

  it('counts a rejected prompt and stays locked', async () => {
    const { session, biometrics, isLocked } = await createLockedDevice();
    biometrics.queueOutcomes('failed');

    await session.runCheck('a', 'Unlock');

    expect(session.getState().rejectionCount).toBe(1);
    expect(isLocked('a')).toBe(true);
  });

  it('treats a lockout as the last attempt and keeps the setting', async () => {
    const { session, biometrics, connections } = await createLockedDevice();
    biometrics.setCapability({ status: 'lockedOut' });

    await session.runCheck('a', 'Unlock');

    expect(session.getState().rejectionCount).toBe(MAX_REJECTION_COUNT);
    expect(connections.a).toMatchObject({ biometricEnabled: true, hasBiometricKey: true });
  });

  it('is not replaced by a sign-in to another connection', async () => {
    const { session, isLocked } = await createLockedDevice();
    session.markUnlocked('b');

    expect(isLocked('a')).toBe(true);
  });
});

describe('an enrolment change', () => {
  it('invalidates every key and unlocks nothing', async () => {
    const { session, biometrics, connections, isLocked } = await createLockedDevice();
    biometrics.changeEnrolment();

    expect(await session.runCheck('a', 'Unlock')).toBe('missing');
    expect(connections.b.hasBiometricKey).toBe(false);
    expect(isLocked('a')).toBe(true);
  });

  it('does not let a key stored afterwards unlock an earlier connection', async () => {
    const { session, biometrics, enableUnlock, isLocked } = await createLockedDevice();
    biometrics.changeEnrolment();
    await enableUnlock('c');

    expect(await session.runCheck('a', 'Unlock')).toBe('missing');
    expect(isLocked('a')).toBe(true);
  });

  it('does not copy released keys into the new item', async () => {
    const { session, biometrics, enableUnlock, readStoredKeys } = await createLockedDevice();
    await session.runCheck('a', 'Unlock');
    biometrics.changeEnrolment();
    await enableUnlock('c');

    expect(readStoredKeys()).toEqual({ c: 'key-c' });
  });
});

describe('the item', () => {
  it('keeps the other keys when storing is cancelled', async () => {
    const { session, biometrics, readStoredKeys } = await createLockedDevice();
    biometrics.queueOutcomes('passed', 'cancelled');

    expect(await session.storeKey({ connectionId: 'c', biometricKey: 'key-c' }, 'Turn on')).toBe('cancelled');
    expect(readStoredKeys()).toEqual({ a: 'key-a', b: 'key-b' });
  });

  it('drops a removed key at the next write', async () => {
    const { session, enableUnlock, readStoredKeys } = await createLockedDevice();
    await session.removeKey('a');
    await enableUnlock('c');

    expect(readStoredKeys()).toEqual({ b: 'key-b', c: 'key-c' });
  });

  it('is deleted with its last key', async () => {
    const { session, readStoredKeys } = await createLockedDevice();
    await session.removeKey('a');
    await session.removeKey('b');

    expect(readStoredKeys()).toBeNull();
  });
});

describe('the background timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['exactly 5 minutes in the background', 'background', 5 * MINUTE_MS, false],
    ['just over 5 minutes in the background', 'background', 5 * MINUTE_MS + 1, true],
    ['6 inactive minutes', 'inactive', 6 * MINUTE_MS, false],
  ] as const)('after %s', async (_, state, durationMs, expectedIsLocked) => {
    const { session, stayInState, isLocked } = await createLockedDevice();
    await session.runCheck('a', 'Unlock');

    stayInState(state, durationMs);

    expect(isLocked('a')).toBe(expectedIsLocked);
    expect('a' in session.getState().releasedKeys).toBe(!expectedIsLocked);
  });

  it('is not extended by setting the date back to just after the app was left', async () => {
    const { session, clock, lifecycle, isLocked } = await createLockedDevice();
    await session.runCheck('a', 'Unlock');
    const leftAt = Date.now();

    lifecycle.setState('background');
    clock.advance(60 * MINUTE_MS);
    jest.setSystemTime(leftAt + MINUTE_MS);
    lifecycle.setState('active');

    expect(isLocked('a')).toBe(true);
  });

  it('times each stay separately', async () => {
    const { session, stayInState, isLocked } = await createLockedDevice();
    await session.runCheck('a', 'Unlock');

    stayInState('background', 4 * MINUTE_MS);
    stayInState('background', 4 * MINUTE_MS);

    expect(isLocked('a')).toBe(false);
  });
});
