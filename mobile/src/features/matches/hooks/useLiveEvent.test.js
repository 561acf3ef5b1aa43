import { waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../../tests/renderScreen';
import { api } from '../../../api/generatedApi';
import { buildBracketMatches, buildDraw, buildMatchUpdate } from '../testFactories';
import { useLiveDraw } from './useLiveDraw';

const DRAW_ROUTE = 'GET /api/events/event-1/draw';
const matches = buildBracketMatches(4);
const liveMatch = { ...matches[0], status: 'live', sets: [{ a: 1, b: 0 }] };

function DrawSubscriber() {
  useLiveDraw('event-1');
  return null;
}

async function subscribeToDraw() {
  const view = await renderScreen(DrawSubscriber, {
    responses: { [DRAW_ROUTE]: buildDraw({ version: 5, matches }) },
  });
  const getCachedDraw = () =>
    api.endpoints.getDraw.select({ eventId: 'event-1' })(view.store.getState()).data;
  await waitFor(() => expect(getCachedDraw()).toBeDefined());
  return { ...view, getCachedDraw };
}

describe('useLiveEvent', () => {
  it("joins the event's room", async () => {
    const { socket } = await subscribeToDraw();

    expect(socket.getEmitted('room:join')).toEqual([{ kind: 'event', id: 'event-1' }]);
  });

  it('replaces only the changed match, so that memoized cards skip rendering', async () => {
    const { socket, getCachedDraw } = await subscribeToDraw();
    const previousMatches = getCachedDraw().matches;

    await socket.receive('match:update', buildMatchUpdate({ version: 6, matches: [liveMatch] }));

    expect(getCachedDraw().matches.filter((match) => !previousMatches.includes(match))).toEqual([
      liveMatch,
    ]);
  });

  it('ignores an update that the cache already contains', async () => {
    const { socket, getCachedDraw } = await subscribeToDraw();

    await socket.receive('match:update', buildMatchUpdate({ version: 5, matches: [liveMatch] }));

    expect(getCachedDraw().matches[0].status).toBe('scheduled');
  });

  it('refetches a draw that loaded before the room was joined', async () => {
    const { socket, fakeApi, getCachedDraw } = await subscribeToDraw();
    fakeApi.setResponse(DRAW_ROUTE, buildDraw({ version: 6, matches }));

    await socket.acknowledgeLatest('room:join');

    await waitFor(() => expect(getCachedDraw().version).toBe(6));
  });

  it('refetches the draw after a version gap', async () => {
    const { socket, fakeApi, getCachedDraw } = await subscribeToDraw();
    fakeApi.setResponse(DRAW_ROUTE, buildDraw({ version: 9, matches }));

    await socket.receive('match:update', buildMatchUpdate({ version: 8, matches: [liveMatch] }));

    await waitFor(() => expect(getCachedDraw().version).toBe(9));
  });
});
