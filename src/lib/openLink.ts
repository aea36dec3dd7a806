import { normalizeServerAddress } from './serverAddress';

const OPEN_LINK_PATTERN = /^app\.countersign:\/\/open\/?\?([^#]*)/i;

export interface OpenLink {
  /** Normalized like a connection's. The link is untrusted, so this is only ever compared. */
  serverUrl: string;
  taskId?: string;
  instanceId?: string;
}

/** Reads `app.countersign://open?server=URL&taskId=ID` or `&instanceId=ID`; null for other links. */
export function parseOpenLink(link: string): OpenLink | null {
  const query = new URLSearchParams(OPEN_LINK_PATTERN.exec(link.trim())?.[1]);
  const address = normalizeServerAddress(query.get('server') ?? '', { allowsHttp: true });
  const taskId = query.get('taskId') || undefined;
  const instanceId = query.get('instanceId') || undefined;
  if (!('serverUrl' in address) || !(taskId ?? instanceId)) return null;
  return { serverUrl: address.serverUrl, taskId, instanceId };
}
