import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../tests/renderScreen';
import { Avatar } from './Avatar';

describe('Avatar', () => {
  it.each([
    ['Maya Brooks', 'MB'],
    ['  émile   zola jr ', 'ÉZ'],
    ['🏐 Block Party', 'BP'],
  ])('abbreviates %j to %j', async (name, expectedInitials) => {
    await renderWithProviders(<Avatar name={name} />);

    expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});
