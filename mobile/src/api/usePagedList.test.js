import { act, renderHook, waitFor } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestStore } from '../../tests/createTestStore';
import { buildPage } from '../../tests/factories';
import { api } from './generatedApi';
import { usePagedList } from './usePagedList';

/** Loads two pages of two rows from `rows`, which the test can then change. */
async function loadTwoPages(rows) {
  function getPage({ params: { cursor } }) {
    const items = rows.filter((row) => !cursor || row > cursor).slice(0, 2);
    return buildPage(items, items.at(-1) === rows.at(-1) ? null : items.at(-1));
  }
  const { store } = createTestStore({ responses: { 'GET /api/notifications': getPage } });
  const { result } = renderHook(() => usePagedList(api.endpoints.listNotifications), {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  await waitFor(() => expect(result.current.items).toHaveLength(2));
  await act(() => result.current.fetchNextPage());
  return { store, result };
}

it('appends the next page', async () => {
  const { result } = await loadTwoPages(['a', 'b', 'c']);
  await waitFor(() => expect(result.current.items).toEqual(['a', 'b', 'c']));
  expect(result.current.hasNextPage).toBe(false);
});

it('refetches every loaded page after invalidation, without a gap or a duplicate', async () => {
  const rows = ['a', 'b', 'c', 'd', 'e'];
  const { store, result } = await loadTwoPages(rows);
  rows.shift();
  await act(async () => store.dispatch(api.util.invalidateTags(['notifications'])));
  await waitFor(() => expect(result.current.items).toEqual(['b', 'c', 'd', 'e']));
});
