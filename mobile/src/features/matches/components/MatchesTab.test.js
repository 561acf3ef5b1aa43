import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../tests/renderScreen';
import * as matchText from '../matchText';
import { buildBracketMatches, buildDraw, buildEntry, buildMatchUpdate } from '../testFactories';
import { MatchesTab } from './MatchesTab';

const [firstSemifinal, secondSemifinal, final] = buildBracketMatches(4);

function renderMatches(drawOverrides) {
  return renderWithProviders(<MatchesTab eventId="event-1" />, {
    responses: { 'GET /api/events/event-1/draw': buildDraw(drawOverrides) },
  });
}

async function findMatchNames() {
  const cards = await screen.findAllByLabelText(/^Match /);
  return cards.map((card) => card.props.accessibilityLabel.split(':')[0]);
}

describe('MatchesTab', () => {
  it('lists live matches first and results last', async () => {
    await renderMatches({
      matches: [
        { ...firstSemifinal, status: 'final' },
        { ...secondSemifinal, status: 'live' },
        final,
      ],
    });

    expect(await findMatchNames()).toEqual(['Match 1.2', 'Match 2.1', 'Match 1.1']);
  });

  it('renders only the scored match card again after a live point', async () => {
    const liveMatches = [firstSemifinal, secondSemifinal].map((match) => ({
      ...match,
      status: 'live',
      sets: [{ a: 3, b: 2 }],
    }));
    const scoredMatch = { ...liveMatches[0], sets: [{ a: 4, b: 2 }] };
    const { socket } = await renderMatches({ version: 1, matches: [...liveMatches, final] });
    await findMatchNames();
    // MatchCard calls `describeMatch` once per render.
    const describeMatch = jest.spyOn(matchText, 'describeMatch');

    await socket.receive('match:update', buildMatchUpdate({ version: 2, matches: [scoredMatch] }));

    await screen.findByLabelText(/^Match 1\.1.*4–2/);
    expect(describeMatch.mock.calls.map(([match]) => match.id)).toEqual([scoredMatch.id]);
  });

  it('omits byes', async () => {
    await renderMatches({ matches: [{ ...firstSemifinal, status: 'bye' }, secondSemifinal] });

    expect(await findMatchNames()).toEqual(['Match 1.2']);
  });

  it('filters to the matches that the user plays or works', async () => {
    await renderMatches({
      matches: [firstSemifinal, secondSemifinal, { ...final, refereeRegistrationId: 'Team 3' }],
      entries: [buildEntry('Team 3', { playerIds: ['user-1'] })],
    });

    fireEvent.press(await screen.findByLabelText('Mine'));

    expect(await findMatchNames()).toEqual(['Match 1.2', 'Match 2.1']);
  });
});
