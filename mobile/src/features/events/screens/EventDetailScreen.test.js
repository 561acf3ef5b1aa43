import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildDraw } from '../../matches/testFactories';
import { buildEvent } from '../testFactories';
import { EventDetailScreen } from './EventDetailScreen';

async function renderEvent(overrides, responses) {
  const rendered = await renderScreen(EventDetailScreen, {
    params: { eventId: 'e1' },
    responses: {
      'GET /api/events/e1': buildEvent(overrides),
      'GET /api/events/e1/draw': buildDraw({ eventId: 'e1', isPublished: false }),
      ...responses,
    },
  });
  await screen.findByText('Hosted by Omar Haddad');
  return rendered;
}

async function pressButton(name) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

it.each([
  [{ format: 'pool_play' }, ['Overview', 'Teams', 'Pools', 'Bracket', 'Matches']],
  [{ format: 'round_robin' }, ['Overview', 'Teams', 'Standings', 'Matches']],
  [{ type: 'pickup', format: null, registersTeams: false }, ['Overview', 'Players', 'Matches']],
])('shows the tabs that apply to %j', async (overrides, expectedLabels) => {
  await renderEvent(overrides);

  expect(screen.getAllByRole('tab')).toEqual(
    expectedLabels.map((name) => screen.getByRole('tab', { name })),
  );
});

it('follows the event', async () => {
  const { fakeApi } = await renderEvent({}, { 'PUT /api/events/e1/follow': {} });
  fakeApi.setResponse('GET /api/events/e1', buildEvent({ isFollowing: true }));

  await pressButton('Follow');

  expect(await screen.findByRole('button', { name: 'Following' })).toBeOnTheScreen();
});

it('copies the link to the public page', async () => {
  const { services } = await renderEvent();

  await pressButton('Share');
  await pressButton('Copy link');

  expect(services.clipboard.copiedTexts).toEqual([`${services.config.apiUrl}/events/e1`]);
});

it('gives directions to the address of an event that has no court', async () => {
  const { services } = await renderEvent({ courtId: null, venueText: '12 Oak St' });

  await fireEvent.press(screen.getByText('Directions'));

  await waitFor(() =>
    expect(services.sharing.openedUrls[0]).toContain('12%20Oak%20St%2C%20Raleigh'),
  );
});

it('shows announcements', async () => {
  const announcement = { id: 1, body: 'Bring water', createdAt: new Date().toISOString() };

  await renderEvent({}, { 'GET /api/events/e1/announcements': buildPage([announcement]) });

  expect(await screen.findByText('Bring water')).toBeOnTheScreen();
});

it('hides the organizer actions from a player', async () => {
  await renderEvent();

  expect(screen.queryByRole('button', { name: 'Manage event' })).not.toBeOnTheScreen();
});

it('cancels the event after the organizer confirms', async () => {
  const { fakeApi } = await renderEvent(
    { isOrganizer: true },
    { 'POST /api/events/e1/cancel': {} },
  );

  await pressButton('Manage event');
  await pressButton('Cancel event');
  await screen.findByText('Cancel Spring Open?');
  expect(fakeApi.getRequests('POST /api/events/e1/cancel')).toHaveLength(0);
  await pressButton('Cancel event');

  await waitFor(() => expect(fakeApi.getRequests('POST /api/events/e1/cancel')).toHaveLength(1));
});
