import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, buildUser } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildDivisionRating, buildRatedMatch } from '../testFactories';
import { PlayerRatingScreen } from './PlayerRatingScreen';

function renderPlayer(ratings) {
  return renderScreen(PlayerRatingScreen, {
    params: { userId: 'user-2', division: 'BB' },
    responses: {
      'GET /api/players/user-2/ratings': { user: buildUser({ id: 'user-2' }), ratings },
      'GET /api/players/user-2/ratings/BB/history': buildPage([buildRatedMatch()]),
      'GET /api/players/user-2/ratings/A/history': buildPage([
        buildRatedMatch({ hasWon: false, opponentNames: ['Luis Torres'] }),
      ]),
    },
  });
}

describe('PlayerRatingScreen', () => {
  it('opens a rated match', async () => {
    const { navigation } = await renderPlayer([buildDivisionRating()]);

    fireEvent.press(await screen.findByText('Beat Ana Kim, Sam Wood'));

    expect(navigation.navigate).toHaveBeenCalledWith('MatchDetail', { matchId: 'match-1' });
  });

  it('lists the matches of the selected division', async () => {
    await renderPlayer([
      buildDivisionRating(),
      buildDivisionRating({ division: 'A', rating: 1480 }),
    ]);

    fireEvent.press(await screen.findByLabelText('A · 1,480'));

    expect(await screen.findByText('Lost to Luis Torres')).toBeOnTheScreen();
  });

  it('shows the empty state for a player with no rating', async () => {
    await renderPlayer([]);

    expect(await screen.findByText('No rated matches yet')).toBeOnTheScreen();
  });
});
