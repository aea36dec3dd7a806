import axios, { AxiosError, type AxiosResponse, CanceledError, type InternalAxiosRequestConfig } from 'axios';

import type { LiveEvent, ProblemCode, TokenGrant } from '../../src/api/api.types';
import type { SocketHandlers, TextSocket } from '../../src/services/NetworkService';

export interface StubRequest {
  /** For example `GET /tasks`. */
  route: string;
  params: Record<string, string | number | undefined>;
  /** Parsed JSON, or the fields of a form. */
  body: Record<string, unknown>;
  headers: Record<string, unknown>;
  /** The owner of a valid bearer token. */
  userId?: string;
  /** Tells the client that this fraction of the body has been sent. */
  reportUploadProgress(fraction: number): void;
}

/** Null stands for a connection that breaks before a response arrives. */
export type StubReply = { status?: number; body?: unknown; headers?: Record<string, string> } | null;
export type StubHandler = (request: StubRequest) => StubReply | Promise<StubReply>;

export interface StubSocket {
  sentMessages: string[];
  isClosed: boolean;
  handlers: SocketHandlers;
}

const PUBLIC_ROUTES = ['GET /version', 'POST /auth/refresh', 'POST /auth/revocations'];
const serversByUrl = new Map<string, StubServer>();

export function createProblem(
  status: number,
  code: ProblemCode,
  detail: string = code,
  extras = {},
): StubReply {
  return { status, body: { title: code, status, code, detail, ...extras } };
}

function parseBody({ data, headers }: InternalAxiosRequestConfig): StubRequest['body'] {
  if (data instanceof FormData) return Object.fromEntries(data as unknown as Iterable<[string, unknown]>);
  if (typeof data !== 'string') return {};
  const isJson = String(headers['Content-Type']).includes('json');
  return isJson ? JSON.parse(data) : Object.fromEntries(new URLSearchParams(data));
}

async function sendToStub(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
  const aborted = new Promise<never>((_resolve, reject) => {
    config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
  });
  const reply = await Promise.race([serversByUrl.get(config.baseURL ?? '')?.receive(config), aborted]);
  if (!reply) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  const { body, headers = {}, status = body === undefined ? 204 : 200 } = reply;
  const data: unknown = body === undefined ? '' : JSON.parse(JSON.stringify(body));
  const response = { status, statusText: '', data, headers, config };
  if (config.validateStatus?.(status)) return response;
  throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
}

/** The `NetworkService.openSocket` of a device that talks to stub servers. */
export function openStubSocket(url: string, handlers: SocketHandlers): TextSocket {
  const socket: StubSocket = { sentMessages: [], isClosed: false, handlers };
  serversByUrl.get(url.replace(/^ws/, 'http').replace(/\/events$/, ''))?.sockets.push(socket);
  return { send: (text) => void socket.sentMessages.push(text), close: () => void (socket.isClosed = true) };
}

/**
 * An in-process server behind the axios adapter, for tests that script responses or use fake
 * timers. It implements sessions and answers the sync requests with empty lists.
 */
export class StubServer {
  readonly requests: StubRequest[] = [];
  readonly sockets: StubSocket[] = [];
  /** Wraps every request, for faults that apply to all routes. */
  intercept = (request: StubRequest, respond: StubHandler): ReturnType<StubHandler> => respond(request);

  private readonly accessTokens = new Map<string, string>();
  private readonly refreshTokens = new Map<string, string>();
  private grantCount = 0;
  private readonly handlers: Record<string, StubHandler> = {
    'GET /version': () => ({ body: { version: '1.0.0', name: 'Harbor Logistics' } }),
    'GET /me': ({ userId }) => ({
      body: { id: userId, displayName: userId, email: `${userId}@example.test` },
    }),
    'POST /auth/refresh': ({ body }) => {
      const userId = this.refreshTokens.get(String(body.refresh_token));
      if (userId) return { body: this.issueGrant(userId) };
      return { status: 400, body: { error: 'invalid_grant', error_description: 'The session has ended.' } };
    },
    'POST /auth/revoke': () => ({}),
    'POST /auth/revocations': () => ({}),
    'POST /push/register': () => ({}),
    'DELETE /push/register': () => ({}),
    'GET /tasks': () => ({
      body: { items: [], nextCursor: null, totalCount: 0, overdueCount: 0, dueTodayCount: 0 },
    }),
    'GET /definitions': () => ({ body: { items: [], nextCursor: null } }),
    'GET /notifications': () => ({ body: { items: [], nextCursor: null, unreadCount: 0 } }),
  };

  constructor(readonly url = 'https://harbor.test') {
    serversByUrl.set(url, this);
    axios.defaults.adapter = sendToStub;
  }

  setHandler(route: string, handler: StubHandler): void {
    this.handlers[route] = handler;
  }

  listRequests(route: string): StubRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  issueGrant(userId: string): TokenGrant {
    this.grantCount += 1;
    const [accessToken, refreshToken] = [`access-${this.grantCount}`, `refresh-${this.grantCount}`];
    this.accessTokens.set(accessToken, userId);
    this.refreshTokens.set(refreshToken, userId);
    return {
      access_token: accessToken,
      refresh_token: refreshToken,
      revocation_token: `revocation-${this.grantCount}`,
      token_type: 'Bearer',
      expires_in: 900,
    };
  }

  expireAccessTokens(): void {
    this.accessTokens.clear();
  }

  revokeSessions(): void {
    this.accessTokens.clear();
    this.refreshTokens.clear();
  }

  /** Sends `event` on the newest socket. */
  sendEvent(event: LiveEvent): void {
    this.sockets.at(-1)?.handlers.onMessage(JSON.stringify(event));
  }

  async receive(config: InternalAxiosRequestConfig): Promise<StubReply> {
    const request: StubRequest = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      params: config.params ?? {},
      body: parseBody(config),
      headers: config.headers.toJSON(),
      userId: this.accessTokens.get(String(config.headers.Authorization).replace('Bearer ', '')),
      reportUploadProgress: (progress) =>
        config.onUploadProgress?.({ progress, loaded: 0, bytes: 0, lengthComputable: true }),
    };
    this.requests.push(request);
    return this.intercept(request, () => {
      if (!request.userId && !PUBLIC_ROUTES.includes(request.route))
        return createProblem(401, 'invalid_token');
      const handler = this.handlers[request.route];
      return handler ? handler(request) : createProblem(404, 'not_found');
    });
  }
}
