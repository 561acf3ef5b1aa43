import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage, buildUser } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildDivisionRating, buildRatedMatch } from '../testFactories';
import { RankingsScreen } from './RankingsScreen';

function buildLeaderboard(rowCount, viewer) {
  const rows = Array.from({ length: rowCount }, (_, index) => ({
    rank: index + 1,
    user: buildUser({ id: `player-${index + 1}`, displayName: `Player ${index + 1}` }),
    rating: 1800 - index,
    matchCount: 30,
  }));
  return { ...buildPage(rows), viewer };
}

function renderRankings(viewerOverrides, rowCount = 5) {
  const viewer = buildDivisionRating({ division: 'A', ...viewerOverrides });
  const history = [buildRatedMatch(), buildRatedMatch({ ratingBefore: 1580, ratingAfter: 1598 })];
  return renderScreen(RankingsScreen, {
    responses: {
      'GET /api/players/user-1/ratings': { user: buildUser(), ratings: [viewer] },
      'GET /api/players/user-1/ratings/:division/history': buildPage(history),
      'GET /api/rankings/A': buildLeaderboard(rowCount, viewer),
      'GET /api/rankings/Novice': buildLeaderboard(
        0,
        buildDivisionRating({ rank: null, matchCount: 0, remainingMatchCount: 5 }),
      ),
    },
  });
}

describe('RankingsScreen', () => {
  it('opens on the division that the user plays most', async () => {
    await renderRankings();

    expect(await screen.findByText('Your A rating')).toBeOnTheScreen();
  });

  it("pins the user's rank", async () => {
    await renderRankings();

    expect(
      await screen.findByLabelText('You, rank 23, rating 1,612, 20 matches'),
    ).toBeOnTheScreen();
  });

  it('tells an unranked user how many matches remain', async () => {
    await renderRankings({ rank: null, matchCount: 3, remainingMatchCount: 2 });

    expect(await screen.findByText('2 more matches to be ranked')).toBeOnTheScreen();
  });

  it('charts the rating from the oldest match to the newest', async () => {
    await renderRankings();

    expect(await screen.findByLabelText('Rating chart, from 1,580 to 1,612')).toBeOnTheScreen();
  });

  it('mounts only the first screen of 1,000 leaderboard rows', async () => {
    await renderRankings({}, 1000);

    const mountedRows = await screen.findAllByLabelText(/^Player \d+, rank/);

    expect(mountedRows.length).toBeLessThan(30);
  });

  it('opens a player from the podium', async () => {
    const { navigation } = await renderRankings();

    fireEvent.press(await screen.findByLabelText(/^Player 1, rank 1/));

    expect(navigation.navigate).toHaveBeenCalledWith('PlayerRating', {
      userId: 'player-1',
      division: 'A',
    });
  });

  it('shows the empty state of a division with no ranked player', async () => {
    await renderRankings();

    fireEvent.press(screen.getByLabelText('Novice'));

    expect(await screen.findByText('Nobody is ranked in Novice yet')).toBeOnTheScreen();
  });
});
