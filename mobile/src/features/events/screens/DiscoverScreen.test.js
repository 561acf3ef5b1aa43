import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../../tests/factories';
import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildEvent } from '../testFactories';
import { DiscoverScreen } from './DiscoverScreen';

const RALEIGH = { id: 1, name: 'Raleigh', state: 'NC', lat: 35.7721, lng: -78.63861 };

async function renderDiscover(eventsResponse, responses) {
  const rendered = await renderScreen(DiscoverScreen, {
    user: { homeCity: RALEIGH },
    responses: { 'GET /api/events': eventsResponse, ...responses },
  });
  const expectSearch = (params) =>
    waitFor(() =>
      expect(rendered.fakeApi.getRequests('GET /api/events').at(-1).params).toMatchObject(params),
    );
  return { ...rendered, expectSearch };
}

async function pressControl(role, name) {
  await fireEvent.press(await screen.findByRole(role, { name }));
}

it('acceptance 1: shows the empty-state message when no event matches', async () => {
  await renderDiscover(buildPage([]));

  expect(await screen.findByText('No events match; widen the radius.')).toBeOnTheScreen();
});

it('widens the radius from the empty state', async () => {
  const { expectSearch } = await renderDiscover(buildPage([]));

  await pressControl('button', 'Search within 50 mi');

  await expectSearch({ radiusMiles: 50 });
});

it('opens an event from its card', async () => {
  const { navigation } = await renderDiscover(buildPage([buildEvent()]));

  await pressControl('button', /Spring Open/);

  expect(navigation.navigate).toHaveBeenCalledWith('EventDetail', { eventId: 'e1' });
});

it('shows the remaining capacity and the fee on a card', async () => {
  await renderDiscover(buildPage([buildEvent()]));

  expect(await screen.findByText('3 spots left')).toBeOnTheScreen();
  expect(screen.getByText('$60')).toBeOnTheScreen();
});

it('searches around the home city until the user shares their location', async () => {
  const { expectSearch, services } = await renderDiscover(buildPage([]));
  await expectSearch({ lat: RALEIGH.lat, lng: RALEIGH.lng });
  services.geolocation.setPosition({ lat: 36.0014, lng: -78.9382 });

  await pressControl('button', /Search area/);
  await pressControl('radio', /Use my location/);

  await expectSearch({ lat: 36, lng: -78.94 });
});

it('sends the selected filters', async () => {
  const { expectSearch } = await renderDiscover(buildPage([]));

  await pressControl('radio', 'Leagues');
  await pressControl('button', 'Filters');
  await pressControl('checkbox', 'AA');
  await pressControl('checkbox', 'Advanced');

  await expectSearch({ type: 'league', division: ['AA'], skillLevel: ['advanced'] });
});

it('shows the unread counts on the header buttons', async () => {
  await renderDiscover(buildPage([]), {
    'GET /api/notifications/unread-count': { unreadCount: 2 },
    'GET /api/chat/unread-count': { unreadCount: 1 },
  });

  expect(await screen.findByRole('button', { name: 'Notifications, 2 new' })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Messages, 1 new' })).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const { fakeApi } = await renderDiscover(apiError(503, 'unavailable'));
  await screen.findByText("That didn't load");
  fakeApi.setResponse('GET /api/events', buildPage([buildEvent()]));

  await pressControl('button', 'Retry');

  expect(await screen.findByText('Spring Open')).toBeOnTheScreen();
});
