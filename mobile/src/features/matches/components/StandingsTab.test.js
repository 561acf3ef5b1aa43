import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../tests/renderScreen';
import { buildDraw, buildEntry, buildMatchUpdate } from '../testFactories';
import { StandingsTab } from './StandingsTab';

function buildPool(index, leaderName, overrides) {
  const leader = {
    registrationId: leaderName,
    name: leaderName,
    rank: 1,
    wins: 2,
    losses: 0,
    splits: 0,
    matchPoints: 4,
    setsWon: 4,
    setsLost: 1,
    pointsWon: 97,
    pointsLost: 85,
    isWithdrawn: false,
  };
  return {
    index,
    name: `Pool ${'AB'[index]}`,
    caption: 'Top 2 go to the bracket',
    advancingCount: 2,
    hasScore: true,
    usesMatchPoints: false,
    tiebreakNotes: [],
    standings: [leader],
    ...overrides,
  };
}

function renderStandings(drawOverrides) {
  const draw = buildDraw({
    pools: [buildPool(0, 'Net Gains'), buildPool(1, 'Block Party')],
    ...drawOverrides,
  });
  return renderWithProviders(<StandingsTab eventId="event-1" />, {
    responses: { 'GET /api/events/event-1/draw': draw },
  });
}

describe('StandingsTab', () => {
  it("opens on the user's pool", async () => {
    await renderStandings({ entries: [buildEntry('Block Party', { playerIds: ['user-1'] })] });

    expect(
      await screen.findByLabelText('1. Block Party, record 2–0, sets 4–1, point difference +12'),
    ).toBeOnTheScreen();
  });

  it('shows the selected pool', async () => {
    await renderStandings();

    fireEvent.press(await screen.findByLabelText('Pool B'));

    expect(screen.getByText('Block Party')).toBeOnTheScreen();
  });

  it('shows a tie sentence that arrives over the socket', async () => {
    const { socket } = await renderStandings();
    const note = 'Net Gains leads Dig Deep on set percentage, 100% to 80%.';

    await socket.receive(
      'match:update',
      buildMatchUpdate({ pools: [buildPool(0, 'Net Gains', { tiebreakNotes: [note] })] }),
    );

    expect(await screen.findByText(note)).toBeOnTheScreen();
  });

  it("lists league dates in the event's time zone", async () => {
    await renderStandings({ pools: [], dates: [{ index: 0, startAt: '2027-03-16T22:00:00Z' }] });

    expect(await screen.findByText(/Tue, Mar 16.* · 6:00 PM/)).toBeOnTheScreen();
  });
});
