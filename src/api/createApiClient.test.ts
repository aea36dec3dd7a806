import { createProblem, StubServer } from '../../dev/testing/StubServer';
import { getProfile } from './account/account.api';
import { refreshTokens } from './auth/auth.api';
import { createApiClient } from './createApiClient';
import { createSession, type SessionTokens, toSessionTokens } from './createSession';
import { createSubmission } from './submissions/submissions.api';
import { getTask } from './tasks/tasks.api';

const SUBMISSION = { id: 'submission-1', definitionId: 'leave', pathId: 'submit', values: {} };

function createSignedInClient({ isConnected = true } = {}) {
  const server = new StubServer();
  const options = { serverUrl: server.url, isConnected: () => isConnected };
  const initialTokens = toSessionTokens(server.issueGrant('mira'));
  const saveTokens = jest.fn(async (_tokens: SessionTokens) => undefined);
  const loadTokens = jest.fn(async (): Promise<SessionTokens | null> => initialTokens);
  const onExpired = jest.fn();
  const session = createSession({
    loadTokens,
    saveTokens,
    onExpired,
    requestRefresh: (refreshToken) => refreshTokens(createApiClient(options), refreshToken),
  });
  const client = createApiClient({ ...options, tokens: session });
  return { server, client, session, loadTokens, saveTokens, onExpired };
}

describe('token refresh', () => {
  it('shares one refresh between five concurrent 401 responses', async () => {
    const { server, client, onExpired } = createSignedInClient();
    server.expireAccessTokens();

    const profiles = await Promise.all(Array.from({ length: 5 }, () => getProfile(client)));

    expect(profiles.map(({ id }) => id)).toEqual(Array(5).fill('mira'));
    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(onExpired).not.toHaveBeenCalled();
  });

  it('stores the rotated tokens', async () => {
    const { server, client, saveTokens } = createSignedInClient();
    server.expireAccessTokens();

    await getProfile(client);

    expect(saveTokens).toHaveBeenCalledWith(expect.objectContaining({ refreshToken: 'refresh-2' }));
  });

  it('repeats a write with its body after the refresh', async () => {
    const { server, client } = createSignedInClient();
    server.setHandler('POST /submissions', ({ body }) => ({ status: 201, body }));
    server.expireAccessTokens();

    await expect(createSubmission(client, SUBMISSION)).resolves.toEqual(SUBMISSION);
  });

  it('ends the session once when the server rejects the refresh token', async () => {
    const { server, client, onExpired } = createSignedInClient();
    server.revokeSessions();

    const results = await Promise.allSettled([getProfile(client), getProfile(client)]);

    expect(results).toMatchObject(Array(2).fill({ reason: { kind: 'unauthorized' } }));
    expect(onExpired).toHaveBeenCalledTimes(1);
  });

  it('ends the session when a fresh access token gets 401 too', async () => {
    const { server, client, onExpired } = createSignedInClient();
    server.setHandler('GET /me', () => createProblem(401, 'invalid_token'));

    await expect(getProfile(client)).rejects.toMatchObject({ kind: 'unauthorized' });

    expect(server.listRequests('POST /auth/refresh')).toHaveLength(1);
    expect(onExpired).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['no response', null, 'network'],
    ['a 503', { status: 503 }, 'server'],
    ['a 403 from a proxy', { status: 403, body: '<html>' }, 'server'],
  ])('keeps the session when the refresh gets %s', async (_description, reply, expectedKind) => {
    const { server, client, onExpired } = createSignedInClient();
    server.expireAccessTokens();
    server.setHandler('POST /auth/refresh', () => reply);

    await expect(getProfile(client)).rejects.toMatchObject({ kind: expectedKind });

    expect(onExpired).not.toHaveBeenCalled();
  });

  it('keeps the session when secure storage fails to read', async () => {
    const { client, loadTokens } = createSignedInClient();
    loadTokens.mockRejectedValueOnce(new Error('Keychain is locked'));

    await expect(getProfile(client)).rejects.toMatchObject({ kind: 'server' });

    await expect(getProfile(client)).resolves.toMatchObject({ id: 'mira' });
  });

  it('does not store the result of a refresh that ends after the session closed', async () => {
    const { server, client, session, saveTokens } = createSignedInClient();
    server.expireAccessTokens();
    server.setHandler('POST /auth/refresh', async () => {
      await session.close();
      return { body: server.issueGrant('mira') };
    });

    await expect(getProfile(client)).rejects.toMatchObject({ kind: 'unauthorized' });

    expect(saveTokens).not.toHaveBeenCalled();
  });
});

describe('retries', () => {
  it('repeats a read after a network error', async () => {
    const { server, client } = createSignedInClient();
    const handler = jest
      .fn()
      .mockReturnValueOnce(null)
      .mockReturnValue({ body: { id: 'mira' } });
    server.setHandler('GET /me', handler);

    await expect(getProfile(client)).resolves.toEqual({ id: 'mira' });
  });

  it('never repeats a write', async () => {
    const { server, client } = createSignedInClient();
    server.setHandler('POST /submissions', () => null);

    await expect(createSubmission(client, SUBMISSION)).rejects.toMatchObject({ kind: 'network' });

    expect(server.listRequests('POST /submissions')).toHaveLength(1);
  });

  it('sends nothing without a network', async () => {
    const { server, client } = createSignedInClient({ isConnected: false });

    await expect(getProfile(client)).rejects.toMatchObject({ kind: 'network' });

    expect(server.requests).toEqual([]);
  });
});

describe('errors', () => {
  it.each([
    [408, 'server'],
    [429, 'server'],
    [500, 'server'],
    [403, 'refused'],
    [409, 'refused'],
    [422, 'refused'],
  ])('classifies status %d as %s', async (status, kind) => {
    const { server, client } = createSignedInClient();
    server.setHandler('POST /submissions', () => ({ status }));

    await expect(createSubmission(client, SUBMISSION)).rejects.toMatchObject({ status, kind });
  });

  it('carries the detail, code and field errors of a problem document', async () => {
    const { server, client } = createSignedInClient();
    const fieldErrors = { total: 'Enter a number.' };
    server.setHandler('POST /submissions', () =>
      createProblem(422, 'validation_failed', 'Check the form.', { fieldErrors }),
    );

    await expect(createSubmission(client, SUBMISSION)).rejects.toMatchObject({
      message: 'Check the form.',
      code: 'validation_failed',
      fieldErrors,
    });
  });

  it('does not take the HTML of a captive portal for a confirmation', async () => {
    const { server, client } = createSignedInClient();
    server.setHandler('POST /submissions', () => ({ body: '<html>Accept the terms</html>' }));

    await expect(createSubmission(client, SUBMISSION)).rejects.toMatchObject({
      kind: 'server',
      code: 'unexpected_response',
    });
  });
});

it('encodes an id, so that it stays one path segment', async () => {
  const { server, client } = createSignedInClient();

  await getTask(client, '../me?x').catch(() => undefined);

  expect(server.requests[0]?.route).toBe('GET /tasks/..%2Fme%3Fx');
});
