import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../tests/renderScreen';
import {
  buildBracketMatches,
  buildDraw,
  buildEntry,
  buildMatch,
  buildMatchUpdate,
  buildSide,
} from '../testFactories';
import { BracketTab } from './BracketTab';

const DRAW_ROUTE = 'GET /api/events/event-1/draw';

function renderBracket(drawOverrides) {
  return renderWithProviders(<BracketTab eventId="event-1" />, {
    responses: { [DRAW_ROUTE]: buildDraw(drawOverrides) },
  });
}

describe('BracketTab', () => {
  it('explains that the draw is not published yet', async () => {
    await renderBracket({ isPublished: false });

    expect(await screen.findByText('No bracket yet')).toBeOnTheScreen();
  });

  it('opens a pressed match', async () => {
    const { navigation } = await renderBracket({ matches: [buildMatch()] });

    fireEvent.press(await screen.findByLabelText(/Block Party vs Net Gains/));

    expect(navigation.navigate).toHaveBeenCalledWith('MatchDetail', { matchId: 'match-1' });
  });

  it('shows a live score without a refetch', async () => {
    const { socket, fakeApi } = await renderBracket({ matches: [buildMatch()] });
    const liveMatch = buildMatch({ status: 'live', sets: [{ a: 14, b: 16 }] });

    await socket.receive('match:update', buildMatchUpdate({ matches: [liveMatch] }));

    expect(await screen.findByLabelText(/live, 14–16/)).toBeOnTheScreen();
    expect(fakeApi.getRequests(DRAW_ROUTE)).toHaveLength(1);
  });

  it('mounts only the matches near the viewport at 256 entries', async () => {
    await renderBracket({ matches: buildBracketMatches(256) });

    expect(await screen.findByText('Team 1')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Match /).length).toBeLessThan(40);
  });

  it('starts the tree at the selected round', async () => {
    await renderBracket({ matches: buildBracketMatches(4) });

    fireEvent.press(await screen.findByLabelText('Round 2'));

    expect(screen.getAllByLabelText(/^Match /)).toHaveLength(1);
  });

  it('switches to the Silver bracket', async () => {
    const silverFinal = buildMatch({
      id: 'silver-final',
      stage: 'silver',
      sideA: buildSide('Dig Deep'),
    });
    await renderBracket({ matches: [buildMatch(), silverFinal] });

    fireEvent.press(await screen.findByLabelText('Silver'));

    expect(screen.getByText('Dig Deep')).toBeOnTheScreen();
  });

  it("jumps to the user's match in the losers bracket", async () => {
    const losersMatch = buildMatch({
      id: 'losers-final',
      section: 'losers',
      sideA: buildSide('Dig Deep'),
    });
    await renderBracket({
      matches: [buildMatch(), losersMatch],
      entries: [buildEntry('Dig Deep', { playerIds: ['user-1'] })],
    });

    fireEvent.press(await screen.findByLabelText('My match'));

    expect(screen.getByText('Dig Deep')).toBeOnTheScreen();
  });
});
