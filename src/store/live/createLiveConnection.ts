import type { LiveAuthentication, LiveEvent } from '../../api/api.types';
import type { Session } from '../../api/createSession';
import { getReconnectDelayMs } from '../../lib/backoff';
import type { NetworkService, TextSocket } from '../../services/NetworkService';

/** The server sends a heartbeat every 25 seconds; after two missed ones the socket is replaced. */
const HEARTBEAT_TIMEOUT_MS = 60_000;
const TOKEN_REJECTED_CLOSE_CODE = 4401;

export interface LiveConnection {
  /** Keeps a socket open until `disconnect`. During a backoff it reconnects at once. */
  connect(): void;
  disconnect(): void;
}

export interface LiveConnectionOptions {
  url: string;
  network: Pick<NetworkService, 'openSocket'>;
  session: Pick<Session, 'getUnexpiredAccessToken' | 'refreshAccessToken'>;
  onEvent(event: LiveEvent): void;
  onDropped(): void;
}

interface Attempt {
  socket?: TextSocket;
}

function parseEvent(text: string): LiveEvent | null {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

export function createLiveConnection({
  url,
  network,
  session,
  onEvent,
  onDropped,
}: LiveConnectionOptions): LiveConnection {
  let currentAttempt: Attempt | undefined;
  /** The heartbeat timeout while there is an attempt, otherwise the reconnection delay. */
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failedAttemptCount = 0;
  let rejectedToken: string | undefined;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect(): void {
    const socket = currentAttempt?.socket;
    currentAttempt = undefined;
    clearTimeout(timer);
    socket?.close();
  }

  function scheduleReconnect(attempt: Attempt): void {
    if (attempt !== currentAttempt) return;
    disconnect();
    restartTimer(connect, getReconnectDelayMs(failedAttemptCount));
    failedAttemptCount += 1;
    onDropped();
  }

  async function openSocket(attempt: Attempt): Promise<void> {
    // The refresh also ends the session on this device when the server has revoked it.
    if (rejectedToken) await session.refreshAccessToken(rejectedToken);
    rejectedToken = undefined;
    const accessToken = await session.getUnexpiredAccessToken();
    if (attempt !== currentAttempt) return;

    const restartHeartbeatTimeout = () =>
      restartTimer(() => scheduleReconnect(attempt), HEARTBEAT_TIMEOUT_MS);
    restartHeartbeatTimeout();
    attempt.socket = network.openSocket(url, {
      onOpen() {
        const authentication: LiveAuthentication = { type: 'authenticate', accessToken };
        attempt.socket?.send(JSON.stringify(authentication));
      },
      onMessage(text) {
        if (attempt !== currentAttempt) return;
        restartHeartbeatTimeout();
        const event = parseEvent(text);
        if (event?.type === 'ready') failedAttemptCount = 0;
        if (event) onEvent(event);
      },
      onClose(code) {
        if (code === TOKEN_REJECTED_CLOSE_CODE) rejectedToken = accessToken;
        scheduleReconnect(attempt);
      },
    });
  }

  function connect(): void {
    if (currentAttempt) return;
    clearTimeout(timer);
    const attempt: Attempt = {};
    currentAttempt = attempt;
    openSocket(attempt).catch(() => scheduleReconnect(attempt));
  }

  return { connect, disconnect };
}
