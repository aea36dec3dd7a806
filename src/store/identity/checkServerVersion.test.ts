import { AxiosError } from 'axios';

import { createApiClient } from '../../api/createApiClient';
import { normalizeServerAddress } from '../../lib/serverAddress';
import { checkServerVersion } from './checkServerVersion';

/** Creates a client whose transport answers every request with `status` and `data`. */
function createClient(status: number, data: unknown, serverUrl = 'https://portal.example') {
  const client = createApiClient({ serverUrl, isConnected: () => true });
  const requestedUrls: string[] = [];
  client.defaults.adapter = async (config) => {
    requestedUrls.push(client.getUri(config));
    const response = { status, statusText: '', headers: {}, config, data };
    if (status !== 200) throw new AxiosError('Request failed', undefined, config, undefined, response);
    return response;
  };
  return { client, requestedUrls };
}

it('requests the version under the base path of a typed address', async () => {
  const address = normalizeServerAddress(' Portal.Example/apps/flow/ ', { allowsHttp: false });
  if ('error' in address) throw new Error(address.error);
  const { client, requestedUrls } = createClient(
    200,
    { version: '1.10.0', name: 'Harbor' },
    address.serverUrl,
  );

  await expect(checkServerVersion(client)).resolves.toEqual({ version: '1.10.0', name: 'Harbor' });
  expect(requestedUrls).toEqual(['https://portal.example/apps/flow/version']);
});

it.each([
  ['an old server', 200, { version: '0.9.0', name: 'Harbor' }, 'Server version not supported'],
  ['a captive portal', 200, '<html>Accept the Wi-Fi terms</html>', 'Not a portal server'],
  ['another JSON service', 200, { version: 7 }, 'Not a portal server'],
  ['a site without the endpoint', 404, 'Not found', 'Not a portal server'],
  ['a gateway whose server is down', 502, 'Bad gateway', 'This server has a problem'],
  ['a host that does not answer', 0, undefined, 'Can’t reach this server'],
])('refuses %s', async (_, status, data, title) => {
  await expect(checkServerVersion(createClient(status, data).client)).rejects.toMatchObject({ title });
});
