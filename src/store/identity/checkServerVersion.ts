import type { ServerVersion } from '../../api/api.types';
import { toApiError } from '../../api/ApiError';
import type { ApiClient } from '../../api/createApiClient';
import { getVersion } from '../../api/system/system.api';
import { DisplayableError } from '../../lib/DisplayableError';
import { isServerVersionSupported, isVersionDocument, MINIMUM_SERVER_VERSION } from '../../lib/serverVersion';

/** Rejects with a `DisplayableError` unless a supported portal server answers `client`. */
export async function checkServerVersion(client: ApiClient): Promise<ServerVersion> {
  const body: unknown = await getVersion(client).catch((error) => {
    const { kind, code } = toApiError(error);
    if (kind === 'network') {
      throw new DisplayableError(
        'Check the address and your network, then try again.',
        'Can’t reach this server',
      );
    }
    if (kind === 'server' && code !== 'unexpected_response') {
      throw new DisplayableError(
        'Try again in a moment. If it keeps happening, tell your administrator.',
        'This server has a problem',
      );
    }
    return null;
  });
  if (!isVersionDocument(body)) {
    throw new DisplayableError(
      'Check the address. On a public Wi-Fi network you may have to sign in to the network first.',
      'Not a portal server',
    );
  }
  if (!isServerVersionSupported(body.version)) {
    throw new DisplayableError(
      `This server runs ${body.version}. Ask your administrator to update it to ${MINIMUM_SERVER_VERSION} or later.`,
      'Server version not supported',
    );
  }
  return body;
}
