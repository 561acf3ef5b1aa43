import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../tests/renderScreen';
import { Text } from '../display/Text';
import { QueryState } from './QueryState';

const timeoutError = { status: null, code: 'timeout' };

function renderQuery(query, options) {
  return renderWithProviders(
    <QueryState query={query}>{(name) => <Text>{name}</Text>}</QueryState>,
    options,
  );
}

describe('QueryState', () => {
  it('shows a skeleton while loading', async () => {
    await renderQuery({ isFetching: true });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('names the cause of an error', async () => {
    await renderQuery({ error: timeoutError });

    expect(screen.getByText(/That took too long/)).toBeOnTheScreen();
  });

  it('refetches on Retry', async () => {
    const refetch = jest.fn();
    await renderQuery({ error: timeoutError, refetch });

    fireEvent.press(screen.getByLabelText('Retry'));

    expect(refetch).toHaveBeenCalledTimes(1);
  });

  it('explains that data which never loaded is unavailable offline', async () => {
    await renderQuery({ error: timeoutError }, { offline: true });

    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
  });

  it('keeps showing cached data after a failed refetch', async () => {
    await renderQuery({ error: timeoutError, currentData: 'Millpond Park' });

    expect(screen.getByText('Millpond Park')).toBeOnTheScreen();
  });
});
