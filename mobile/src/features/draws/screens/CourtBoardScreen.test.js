import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../../tests/renderScreen';
import { buildEvent } from '../../events/testFactories';
import { buildDraw, buildMatch } from '../../matches/testFactories';
import { CourtBoardScreen } from './CourtBoardScreen';

const SUMMARY = { finishedMatchCount: 0, totalMatchCount: 1, minutesBehind: 0 };

/** Renders the board, and returns a function that waits for one request to `route` with `body`. */
async function renderBoard(route, { type = 'tournament', dates = [] } = {}) {
  const { fakeApi } = await renderScreen(CourtBoardScreen, {
    params: { eventId: 'e1' },
    responses: {
      'GET /api/events/e1': buildEvent({ type }),
      'GET /api/events/e1/draw': buildDraw({
        eventId: 'e1',
        summary: SUMMARY,
        matches: [buildMatch()],
        dates,
      }),
      [route]: {},
    },
  });
  return (request) => waitFor(() => expect(fakeApi.getRequests(route)).toMatchObject([request]));
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

it('moves a match to another court', async () => {
  const expectRequest = await renderBoard('PUT /api/matches/match-1/slot');

  await pressControl('button', 'Move Block Party vs Net Gains');
  await screen.findByText('Move a match');
  await fireEvent.press(screen.getAllByRole('radio', { name: 'Court 1' }).at(-1));
  await pressControl('button', 'Move match');

  await expectRequest({ body: { courtNumber: 1, startAt: null } });
});

it('delays play', async () => {
  const expectRequest = await renderBoard('POST /api/events/e1/schedule/delay');

  await pressControl('button', 'Delay play');
  await pressControl('button', 'Increase Delay');
  await pressControl('button', 'Delay by 45 min');

  await expectRequest({ body: { minutes: 45 } });
});

it('changes the court count', async () => {
  const expectRequest = await renderBoard('PUT /api/events/e1/schedule/courts');

  await pressControl('button', '4 courts');
  await pressControl('button', 'Decrease Courts');
  await pressControl('button', 'Update schedule');

  await expectRequest({ body: { courtCount: 3 } });
});

it('skips a league date', async () => {
  const dates = [{ index: 0, startAt: '2027-04-17T14:00:00Z', canReschedule: true }];
  const expectRequest = await renderBoard('POST /api/events/e1/dates/0/skip', {
    type: 'league',
    dates,
  });

  await pressControl('button', 'Skip');
  await pressControl('button', 'Skip date');

  await expectRequest({ method: 'POST' });
});
