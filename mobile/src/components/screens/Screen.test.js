import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../tests/renderScreen';
import { Screen } from './Screen';

describe('Screen', () => {
  it('goes back from the header', async () => {
    const { navigation } = await renderWithProviders(<Screen title="Teams" />);

    fireEvent.press(screen.getByLabelText('Back'));

    expect(navigation.goBack).toHaveBeenCalledTimes(1);
  });

  it('has no back button under a large title', async () => {
    await renderWithProviders(<Screen large title="Discover" />);

    expect(screen.queryByLabelText('Back')).toBeNull();
  });

  it('shows offlineMessage while offline', async () => {
    await renderWithProviders(<Screen offlineMessage="Connect to pay." />, { offline: true });

    expect(screen.getByText('Connect to pay.')).toBeOnTheScreen();
  });
});
