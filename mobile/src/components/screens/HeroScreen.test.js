import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../tests/renderScreen';
import { Text } from '../display/Text';
import { HeroScreen } from './HeroScreen';

function renderHeroScreen() {
  return renderWithProviders(<HeroScreen title="Jaycee Park" summary={<Text>Open play</Text>} />);
}

describe('HeroScreen', () => {
  it('hides the title while the cover is visible', async () => {
    await renderHeroScreen();

    expect(screen.queryByText('Jaycee Park')).toBeNull();
  });

  it('shows the title after the cover scrolls away', async () => {
    await renderHeroScreen();

    fireEvent.scroll(screen.getByText('Open play'), { nativeEvent: { contentOffset: { y: 300 } } });

    expect(screen.getByText('Jaycee Park')).toBeOnTheScreen();
  });
});
