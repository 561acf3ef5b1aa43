import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../tests/renderScreen';
import { buildDraw, buildEntry } from '../testFactories';
import { FinalRanks } from './FinalRanks';

describe('FinalRanks', () => {
  it("shows the top four and the user's rank", async () => {
    const entries = [5, 3, 1, 3, 2].map((finalRank, index) =>
      buildEntry(`Team ${index}`, { finalRank }),
    );
    entries.push(buildEntry('Block Party', { finalRank: 9, playerIds: ['user-1'] }));

    await renderWithProviders(<FinalRanks eventId="event-1" />, {
      responses: { 'GET /api/events/event-1/draw': buildDraw({ entries }) },
    });

    const ranks = await screen.findAllByText(/^\d(st|nd|rd|th)$/);
    expect(ranks.map((rank) => rank.props.children)).toEqual(['1st', '2nd', '3rd', '3rd', '9th']);
  });
});
