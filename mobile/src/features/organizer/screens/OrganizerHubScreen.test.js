import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildEvent } from '../../events/testFactories';
import { buildDraw, buildMatch } from '../../matches/testFactories';
import { OrganizerHubScreen } from './OrganizerHubScreen';

const RUNNING_EVENTS = { running: [buildEvent({ status: 'in_progress' })] };

function renderHub(eventsByPhase) {
  return renderScreen(OrganizerHubScreen, {
    responses: {
      'GET /api/me/organized-events': ({ params }) => buildPage(eventsByPhase[params.phase] ?? []),
      'GET /api/events/e1/draw': buildDraw({
        summary: { finishedMatchCount: 17, totalMatchCount: 38, minutesBehind: 6 },
        matches: [buildMatch({ status: 'live', sets: [{ a: 18, b: 15 }] })],
      }),
      'POST /api/events/e1/announcements': {},
    },
  });
}

it('offers to create the first event', async () => {
  const { navigation } = await renderHub({});

  await fireEvent.press(await screen.findByRole('button', { name: 'Create an event' }));

  expect(navigation.navigate).toHaveBeenCalledWith('EventEditor', {});
});

it('lists drafts under their own segment', async () => {
  await renderHub({ draft: [buildEvent({ name: 'Fall Open', status: 'draft' })] });

  await fireEvent.press(screen.getByRole('radio', { name: 'Drafts' }));

  expect(await screen.findByText('Fall Open')).toBeOnTheScreen();
});

it('shows the progress of a running event', async () => {
  await renderHub(RUNNING_EVENTS);

  expect(await screen.findByText('17 of 38 matches played')).toBeOnTheScreen();
  expect(screen.getByText('6 min behind')).toBeOnTheScreen();
});

it('opens scoring from a court', async () => {
  const { navigation } = await renderHub(RUNNING_EVENTS);

  await fireEvent.press(await screen.findByRole('button', { name: /Court 3 now.*18–15/ }));

  expect(navigation.navigate).toHaveBeenCalledWith('Scoring', { matchId: 'match-1' });
});

it('sends an announcement', async () => {
  const { fakeApi } = await renderHub(RUNNING_EVENTS);

  await fireEvent.press(await screen.findByRole('button', { name: /Send an announcement/ }));
  await fireEvent.changeText(await screen.findByLabelText('Message'), 'Lunch at noon');
  await fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  await waitFor(() =>
    expect(fakeApi.getRequests('POST /api/events/e1/announcements')).toMatchObject([
      { body: { body: 'Lunch at noon' } },
    ]),
  );
});
