import { compareVersions, validateStrict } from 'compare-versions';

export const MINIMUM_SERVER_VERSION = '1.0.0';

/** Checks the body of GET /version, which a captive portal or another site may have answered. */
export function isVersionDocument(body: unknown): body is { version: string; name: string } {
  if (typeof body !== 'object' || body === null || !('version' in body) || !('name' in body)) return false;
  return typeof body.name === 'string' && typeof body.version === 'string' && validateStrict(body.version);
}

export function isServerVersionSupported(version: string, minimumVersion = MINIMUM_SERVER_VERSION) {
  return compareVersions(version, minimumVersion) >= 0;
}
