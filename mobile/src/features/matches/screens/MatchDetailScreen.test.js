import { fireEvent, screen } from '@testing-library/react-native';

import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildLineup, buildMatch, buildMatchDetail, buildMatchUpdate } from '../testFactories';
import { MatchDetailScreen } from './MatchDetailScreen';

const MATCH_ROUTE = 'GET /api/matches/match-1';
const LINEUP_ROUTE = 'PUT /api/matches/match-1/lineup';

const players = [
  { userId: 'user-1', displayName: 'Maya Brooks', ratingChange: null },
  { userId: 'user-2', displayName: 'Theo Lane', ratingChange: null },
];
const editableLineup = buildLineup({
  players,
  candidates: players,
  canEdit: true,
  allowsSubstitutes: true,
});

function renderMatch(detailOverrides, options) {
  return renderScreen(MatchDetailScreen, {
    params: { matchId: 'match-1' },
    responses: { [MATCH_ROUTE]: buildMatchDetail(detailOverrides), [LINEUP_ROUTE]: buildMatch() },
    ...options,
  });
}

async function saveLineupWithoutTheo(substituteUsername) {
  fireEvent.press(await screen.findByLabelText('Edit lineup of Block Party'));
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Theo Lane' }));
  fireEvent.changeText(screen.getByLabelText("Substitute's username"), substituteUsername);
  fireEvent.press(screen.getByLabelText('Save lineup'));
}

describe('MatchDetailScreen', () => {
  it("shows the win probability of the user's side", async () => {
    const stakes = {
      a: { winProbability: 0.58, winChange: 10, lossChange: -14 },
      b: { winProbability: 0.42, winChange: 14, lossChange: -10 },
    };

    await renderMatch({ stakes, viewerSide: 'b' });

    expect(await screen.findByText('42% to win')).toBeOnTheScreen();
  });

  it('opens Scoring for a user who may score', async () => {
    const { navigation } = await renderMatch({ canScore: true });

    fireEvent.press(await screen.findByLabelText('Score this match'));

    expect(navigation.navigate).toHaveBeenCalledWith('Scoring', { matchId: 'match-1' });
  });

  it('offers no scoring to a spectator', async () => {
    await renderMatch();

    await screen.findByText('Court 3');
    expect(screen.queryByLabelText('Score this match')).toBeNull();
  });

  it('disables scoring when offline', async () => {
    await renderMatch({ canScore: true }, { offline: true });

    expect(await screen.findByLabelText('Score this match')).toBeDisabled();
  });

  it('refetches the change log when the match becomes final', async () => {
    const { socket, fakeApi } = await renderMatch();
    await screen.findByText('Court 3');
    const match = buildMatch({ version: 2, status: 'final', outcome: 'forfeit', winnerSide: 'a' });
    const change = {
      id: 1,
      description: 'Net Gains forfeited',
      actorName: 'Omar',
      createdAt: match.scheduledAt,
    };
    fakeApi.setResponse(MATCH_ROUTE, buildMatchDetail({ match, changes: [change] }));

    await socket.receive('match:update', buildMatchUpdate({ matches: [match] }));

    expect(await screen.findByText('Net Gains forfeited')).toBeOnTheScreen();
  });

  it('deletes a pickup result after confirmation', async () => {
    const match = buildMatch({ stage: 'pickup', status: 'final', outcome: 'played' });
    const { fakeApi, navigation } = await renderMatch({ match, canCorrect: true });
    fakeApi.setResponse('DELETE /api/pickup-matches/match-1', {});

    fireEvent.press(await screen.findByLabelText('Delete this result'));
    fireEvent.press(await screen.findByLabelText('Delete result'));

    await screen.findByText('Result deleted');
    expect(navigation.goBack).toHaveBeenCalled();
  });

  it('saves a lineup with a substitute', async () => {
    const { fakeApi } = await renderMatch({ lineupA: editableLineup });

    await saveLineupWithoutTheo(' kimdigs ');

    await screen.findByText('Lineup saved');
    expect(fakeApi.getRequests(LINEUP_ROUTE)[0].body).toEqual({
      side: 'a',
      userIds: ['user-1'],
      substituteUsername: 'kimdigs',
    });
  });

  it('rejects a doubles lineup of one player', async () => {
    await renderMatch({ lineupA: editableLineup });

    await saveLineupWithoutTheo('');

    expect(await screen.findByText('Pick 2 players, counting any substitute.')).toBeOnTheScreen();
  });

  it('names the cause when the substitute is unknown', async () => {
    const { fakeApi } = await renderMatch({ lineupA: editableLineup });
    fakeApi.setResponse(LINEUP_ROUTE, apiError(422, 'substitute_not_found'));

    await saveLineupWithoutTheo('nobody');

    expect(
      await screen.findByText("We couldn't find a player with that username."),
    ).toBeOnTheScreen();
  });
});
