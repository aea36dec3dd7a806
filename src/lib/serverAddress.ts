const MAX_ADDRESS_LENGTH = 2000;
const SETUP_LINK_PATTERN = /^app\.countersign:\/\/connect\/?\?([^#]*)/i;

export type ServerAddressResult = { serverUrl: string } | { error: string };

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/**
 * Converts a typed address to its canonical form: scheme (`https` by default), lower-case host,
 * and base path without a trailing slash, query or fragment. `error` is text for the user.
 */
export function normalizeServerAddress(
  input: string,
  { allowsHttp }: { allowsHttp: boolean },
): ServerAddressResult {
  const text = input.trim();
  if (!text) return { error: 'Enter the address of your portal.' };
  if (text.length > MAX_ADDRESS_LENGTH) {
    return { error: `An address has at most ${MAX_ADDRESS_LENGTH} characters.` };
  }

  const url = parseUrl(text.includes('://') ? text : `https://${text}`);
  // Credentials are refused because "portal.example@other.example" reads like the first host.
  if (!url || /\s/.test(text) || url.username || url.password || !/^https?:$/.test(url.protocol)) {
    return { error: 'Enter an address such as portal.example.com.' };
  }
  if (url.protocol === 'http:' && !allowsHttp) {
    return { error: 'This address is not secure. Use one that starts with https://.' };
  }
  const basePath = url.pathname.split('/').filter(Boolean);
  return { serverUrl: [url.origin.toLowerCase(), ...basePath].join('/') };
}

/** Shortens `serverUrl` for display. An `http` scheme stays visible. */
export function formatServerAddress(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

/** Returns the unchecked address in `app.countersign://connect?server=URL`, or null for other links. */
export function parseSetupLink(link: string): string | null {
  const query = SETUP_LINK_PATTERN.exec(link.trim())?.[1];
  return new URLSearchParams(query).get('server') || null;
}
