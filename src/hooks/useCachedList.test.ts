import { act, renderHook, waitFor } from '@testing-library/react-native';

import { StubServer } from '../../dev/testing/StubServer';
import { TestDevice } from '../../dev/testing/TestDevice';
import { ApiError } from '../api/ApiError';
import { useCachedList } from './useCachedList';

const PAGES: Record<string, { items: { id: string }[]; nextCursor: string | null }> = {
  first: { items: [{ id: 'a' }, { id: 'b' }], nextCursor: 'second' },
  second: { items: [{ id: 'b' }, { id: 'c' }], nextCursor: null },
};

let device: TestDevice;
const requestPage = jest.fn(async (_client: unknown, cursor = 'first') => PAGES[cursor]!);

beforeEach(async () => {
  device = await TestDevice.start();
  await device.signIn(new StubServer());
  requestPage.mockClear();
});
afterEach(() => act(() => device.stop()));

async function renderList() {
  const hook = renderHook((key: string) => useCachedList(key, requestPage), {
    initialProps: 'instances/list',
    wrapper: device.Providers,
  });
  await waitFor(() => expect(hook.result.current?.isLoading).toBe(false));
  await act(() => device.account.synchronize());
  return { ...hook, getIds: () => hook.result.current.items.map(({ id }) => id) };
}

it('shows the cached list without waiting for the request', async () => {
  device.account.cache.write('instances/list', { items: [{ id: 'cached' }], nextCursor: null });

  const { result } = renderHook(
    () => useCachedList('instances/list', () => new Promise<never>(() => undefined)),
    {
      wrapper: device.Providers,
    },
  );

  await waitFor(() => expect(result.current?.items).toEqual([{ id: 'cached' }]));
});

it('keeps its items when a refresh fails', async () => {
  const { result, getIds } = await renderList();
  requestPage.mockRejectedValueOnce(new ApiError('server'));

  await act(() => result.current.refresh());

  expect(result.current.error?.kind).toBe('server');
  expect(getIds()).toEqual(['a', 'b']);
});

it('appends the next page without repeating an item', async () => {
  const { result, getIds } = await renderList();

  await act(() => result.current.loadMore());

  expect(getIds()).toEqual(['a', 'b', 'c']);
  expect(result.current.hasMore).toBe(false);
});

it('keeps the loaded pages over an invalidation', async () => {
  const { result, getIds } = await renderList();
  await act(() => result.current.loadMore());
  requestPage.mockClear();

  await act(async () => device.account.cache.invalidate('instances/'));

  expect(requestPage).toHaveBeenCalledTimes(2);
  expect(getIds()).toEqual(['a', 'b', 'c']);
});

it('reports a failed page apart from the list', async () => {
  const { result } = await renderList();
  requestPage.mockRejectedValueOnce(new ApiError('network'));

  await act(() => result.current.loadMore());

  expect(result.current).toMatchObject({ error: undefined, loadMoreError: { kind: 'network' } });
});

it("never shows one key's items under another", async () => {
  const { result, rerender } = await renderList();
  requestPage.mockRejectedValueOnce(new ApiError('server'));

  await act(async () => rerender('instances/other'));

  expect(result.current).toMatchObject({ items: [], isLoading: false, error: { kind: 'server' } });
});
