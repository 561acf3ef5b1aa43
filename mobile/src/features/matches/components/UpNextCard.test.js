import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../tests/renderScreen';
import { buildMatch } from '../testFactories';
import { UpNextCard } from './UpNextCard';

function renderCard(itemOverrides) {
  const item = {
    match: buildMatch(),
    eventName: 'Oak City Sand Open',
    timeZone: 'America/New_York',
    role: 'player',
    viewerSide: 'a',
    opponentName: 'Net Gains',
    matchesAheadCount: 1,
    ...itemOverrides,
  };
  return renderWithProviders(<UpNextCard />, { responses: { 'GET /api/me/up-next': { item } } });
}

describe('UpNextCard', () => {
  it('names the opponent and the matches ahead', async () => {
    await renderCard();

    expect(await screen.findByText('vs Net Gains · 1 match ahead')).toBeOnTheScreen();
  });

  it('announces a work duty', async () => {
    await renderCard({ role: 'referee', viewerSide: null, opponentName: null });

    expect(await screen.findByText('You ref next · Final')).toBeOnTheScreen();
  });
});
