import type { ApiClient } from './createApiClient';
import type { operations } from './schema';

export type QueryOf<Operation extends keyof operations> = NonNullable<
  operations[Operation]['parameters']['query']
>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface Versioned<Body> {
  body: Body;
  etag?: string;
}

/** Template tag that percent-encodes each interpolated path segment. */
export function encodePath(literals: TemplateStringsArray, ...segments: string[]): string {
  return String.raw(literals, ...segments.map(encodeURIComponent));
}

export async function getJson<Body>(client: ApiClient, path: string, params?: object): Promise<Body> {
  return (await client.get<Body>(path, { params })).data;
}

export async function postJson<Body = void>(client: ApiClient, path: string, body?: object): Promise<Body> {
  return (await client.post<Body>(path, body)).data;
}

/** Sends a conditional GET, and returns `previous` itself when the server answers 304. */
export async function revalidateJson<Body>(
  client: ApiClient,
  path: string,
  params: object,
  previous?: Versioned<Body>,
): Promise<Versioned<Body>> {
  const response = await client.get<Body>(path, {
    params,
    headers: previous?.etag ? { 'If-None-Match': previous.etag } : {},
    validateStatus: (status) => status === 200 || status === 304,
  });
  if (response.status === 304 && previous) return previous;
  const { etag } = response.headers;
  return { body: response.data, etag: typeof etag === 'string' ? etag : undefined };
}
