import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiError, networkError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildDraw, buildMatch, buildMatchDetail } from '../../matches/testFactories';
import { applyTap } from '../matchScore';
import { retryStalledQueues } from '../tapQueueSlice';
import { ScoringScreen } from './ScoringScreen';

const POINTS_ROUTE = 'POST /api/matches/match-1/points';
const SET_ROUTE = 'PUT /api/matches/match-1/sets/0';
const RESULT_ROUTE = 'PUT /api/matches/match-1/result';
const STRAIGHT_SETS = [
  { a: 21, b: 18 },
  { a: 21, b: 16 },
];

async function renderScoring({ match, responses, mode = 'points', offline, isOrganizer } = {}) {
  const detail = buildMatchDetail({
    match: buildMatch(match),
    canScore: true,
    canCorrect: true,
    isOrganizer,
  });
  const result = await renderScreen(ScoringScreen, {
    params: { matchId: 'match-1' },
    responses: { 'GET /api/matches/match-1': detail, ...responses },
    state: { scoringMode: { mode } },
    offline,
  });
  await screen.findByText('Court 3 · Final');
  return result;
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
  });
}

async function saveFirstSet(pointsA, pointsB) {
  fireEvent.changeText(screen.getByLabelText('Set 1 points for Block Party'), pointsA);
  fireEvent.changeText(screen.getByLabelText('Set 1 points for Net Gains'), pointsB);
  await pressButton('Save set 1');
}

function getBodies(fakeApi, route) {
  return fakeApi.getRequests(route).map((request) => request.body);
}

function buildConflict(sets) {
  return apiError(409, 'match_version_conflict', { match: buildMatch({ version: 5, sets }) });
}

describe('point by point', () => {
  it('shows a tap before the server answers', async () => {
    await renderScoring({ responses: { [POINTS_ROUTE]: () => new Promise(() => {}) } });

    await pressButton(/Point for Block Party/);

    expect(screen.getByRole('button', { name: 'Point for Block Party, has 1' })).toBeOnTheScreen();
  });

  it('sends taps made during a request as the next batch, in order', async () => {
    const resolvers = [];
    const { fakeApi } = await renderScoring({
      responses: { [POINTS_ROUTE]: () => new Promise((resolve) => resolvers.push(resolve)) },
    });
    for (const name of [/Point for Block/, /Point for Net/, 'Undo', /Point for Block/]) {
      await pressButton(name);
    }

    await act(async () => resolvers[0](applyTap(buildMatch({ version: 2 }), 'a')));

    expect(getBodies(fakeApi, POINTS_ROUTE)).toMatchObject([
      { version: 1, taps: ['a'] },
      { version: 2, taps: ['b', 'undo', 'a'] },
    ]);
  });

  it('retries a failed batch with the same writeId', async () => {
    const { fakeApi, store } = await renderScoring({
      responses: { [POINTS_ROUTE]: networkError() },
    });
    await pressButton(/Point for Block Party/);
    await screen.findByText(/1 tap waiting to send/);

    await act(async () => store.dispatch(retryStalledQueues()));

    const [firstBody, secondBody] = getBodies(fakeApi, POINTS_ROUTE);
    expect(secondBody).toEqual(firstBody);
  });

  it('adds conflicting taps to the other score only on request', async () => {
    const { fakeApi } = await renderScoring({
      responses: { [POINTS_ROUTE]: buildConflict([{ a: 3, b: 2 }]) },
    });
    await pressButton(/Point for Block Party/);

    await pressButton('Add my taps');

    expect(getBodies(fakeApi, POINTS_ROUTE).map((body) => body.version)).toEqual([1, 5]);
  });

  it('shows the other score after Keep theirs', async () => {
    await renderScoring({ responses: { [POINTS_ROUTE]: buildConflict([{ a: 3, b: 2 }]) } });
    await pressButton(/Point for Block Party/);

    await pressButton('Keep theirs');

    expect(await screen.findByRole('button', { name: /Block Party, has 3/ })).toBeOnTheScreen();
  });

  it('disables the keys when offline', async () => {
    await renderScoring({ offline: true });

    expect(screen.getByRole('button', { name: /Point for Block Party/ })).toBeDisabled();
  });
});

describe('by sets', () => {
  it('acceptance 8: rejects 21–20', async () => {
    const { fakeApi } = await renderScoring({ mode: 'sets' });

    await saveFirstSet('21', '20');

    expect(await screen.findByText('A set has to be won by 2 points.')).toBeOnTheScreen();
    expect(fakeApi.getRequests(SET_ROUTE)).toEqual([]);
  });

  it('acceptance 8: accepts 22–20', async () => {
    const savedMatch = buildMatch({ version: 2, sets: [{ a: 22, b: 20 }] });
    const { fakeApi } = await renderScoring({
      mode: 'sets',
      responses: { [SET_ROUTE]: savedMatch },
    });

    await saveFirstSet('22', '20');

    expect(await screen.findByText('Entered')).toBeOnTheScreen();
    expect(getBodies(fakeApi, SET_ROUTE)).toEqual([{ version: 1, a: 22, b: 20 }]);
  });

  it('keeps the typed score when saving fails', async () => {
    await renderScoring({ mode: 'sets', responses: { [SET_ROUTE]: apiError(503, 'unavailable') } });

    await saveFirstSet('22', '20');

    expect(screen.getByLabelText('Set 1 points for Block Party')).toHaveDisplayValue('22');
  });

  it('asks before replacing the set of another scorer', async () => {
    const conflict = buildConflict([{ a: 21, b: 5 }]);
    await renderScoring({ mode: 'sets', responses: { [SET_ROUTE]: conflict } });

    await saveFirstSet('22', '20');

    expect(await screen.findByText('It’s now Block Party 21–5 Net Gains.')).toBeOnTheScreen();
  });
});

describe('results', () => {
  it('disables Submit final until the match is decided', async () => {
    await renderScoring({ match: { sets: STRAIGHT_SETS.slice(0, 1) } });

    expect(screen.getByRole('button', { name: 'Submit final' })).toBeDisabled();
  });

  it('goes back after the final is saved', async () => {
    const { navigation } = await renderScoring({
      match: { sets: STRAIGHT_SETS },
      responses: { [RESULT_ROUTE]: buildMatch({ version: 2, status: 'final' }) },
    });

    await pressButton('Submit final');

    await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
  });

  it('gives a forfeited match to the opponent', async () => {
    const { fakeApi } = await renderScoring({ responses: { [RESULT_ROUTE]: buildMatch() } });

    await pressButton('No-show, forfeit or injury');
    await pressButton(/Net Gains forfeits/);
    await pressButton('End match');

    await waitFor(() =>
      expect(getBodies(fakeApi, RESULT_ROUTE)).toEqual([
        { version: 1, outcome: 'forfeit', winnerSide: 'a' },
      ]),
    );
  });

  it('offers to replace only the side that has not played', async () => {
    const { eventId, sideA } = buildMatch();
    const earlierMatch = buildMatch({ id: 'match-0', sideA, sideB: {}, sets: STRAIGHT_SETS });
    await renderScoring({
      isOrganizer: true,
      responses: { [`GET /api/events/${eventId}/draw`]: buildDraw({ matches: [earlierMatch] }) },
    });

    await pressButton('No-show, forfeit or injury');

    expect(await screen.findByText('Replace Net Gains')).toBeOnTheScreen();
    expect(screen.queryByText('Replace Block Party')).toBeNull();
  });

  it('submits the result of a match that completion left unplayed', async () => {
    const { fakeApi } = await renderScoring({
      match: { status: 'void', scoring: { ...buildMatch().scoring, setCount: 1 } },
      responses: { [RESULT_ROUTE]: buildMatch() },
    });
    await saveFirstSet('21', '19');

    await pressButton('Save correction');

    expect(getBodies(fakeApi, RESULT_ROUTE)).toMatchObject([{ sets: [{ a: 21, b: 19 }] }]);
  });

  it('lists the matches that a correction would reset', async () => {
    const matches = [{ id: 'm2', name: 'SF 1', description: 'Block Party vs Dig Deep' }];
    await renderScoring({
      match: { status: 'final', sets: STRAIGHT_SETS },
      responses: { [RESULT_ROUTE]: apiError(409, 'reset_confirmation_required', { matches }) },
    });
    await saveFirstSet('21', '19');

    await pressButton('Save correction');

    expect(await screen.findByText(/SF 1: Block Party vs Dig Deep/)).toBeOnTheScreen();
  });
});
