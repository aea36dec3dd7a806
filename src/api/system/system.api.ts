import type { ServerVersion } from '../api.types';
import type { ApiClient } from '../createApiClient';
import { getJson } from '../requests';

export function getVersion(client: ApiClient): Promise<ServerVersion> {
  return getJson(client, '/version');
}
