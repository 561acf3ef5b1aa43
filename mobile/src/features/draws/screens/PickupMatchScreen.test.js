import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderScreen } from '../../../../tests/renderScreen';
import { buildEvent } from '../../events/testFactories';
import { buildDraw, buildEntry } from '../../matches/testFactories';
import { PickupMatchScreen } from './PickupMatchScreen';

const RECORD_ROUTE = 'POST /api/events/e1/pickup-matches';

function renderPickup(playerNames = ['Ana', 'Ben']) {
  return renderScreen(PickupMatchScreen, {
    params: { eventId: 'e1' },
    responses: {
      'GET /api/events/e1': buildEvent({ type: 'pickup', format: null }),
      'GET /api/events/e1/draw': buildDraw({
        entries: playerNames.map((name) => buildEntry(name)),
      }),
      [RECORD_ROUTE]: {},
    },
  });
}

async function saveMatch(sidesByName, points) {
  for (const [playerName, name] of Object.entries(sidesByName)) {
    const row = within(await screen.findByLabelText(playerName));
    await fireEvent.press(row.getByRole('checkbox', { name }));
  }
  await fireEvent.changeText(screen.getByLabelText('Set 1, side A'), points[0]);
  await fireEvent.changeText(screen.getByLabelText('Set 1, side B'), points[1]);
  await fireEvent.press(screen.getByRole('button', { name: 'Save result' }));
}

it('records a match between the selected sides', async () => {
  const { fakeApi } = await renderPickup();

  await saveMatch({ Ana: 'A', Ben: 'B' }, ['22', '20']);

  await screen.findByText('Match recorded');
  expect(fakeApi.getRequests(RECORD_ROUTE)).toMatchObject([
    { body: { sideA: ['Ana'], sideB: ['Ben'], sets: [{ a: 22, b: 20 }] } },
  ]);
});

it('rejects a set won by one point', async () => {
  await renderPickup();

  await saveMatch({ Ana: 'A', Ben: 'B' }, ['21', '20']);

  expect(await screen.findByText('Set 1: A set has to be won by 2 points.')).toBeOnTheScreen();
});

it('rejects an empty side', async () => {
  await renderPickup();

  await saveMatch({ Ana: 'A', Ben: 'A' }, ['21', '10']);

  expect(await screen.findByText('Put at least one player on each side.')).toBeOnTheScreen();
});

it('explains that one player is not enough', async () => {
  await renderPickup(['Ana']);

  expect(await screen.findByText('Not enough players yet')).toBeOnTheScreen();
});
