import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { networkError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildEvent } from '../../events/testFactories';
import { buildBookableCourt, buildCourt } from '../testFactories';
import { CourtDetailScreen } from './CourtDetailScreen';

function renderCourt(court, { responses, ...options } = {}) {
  return renderScreen(CourtDetailScreen, {
    params: { courtId: 'c1' },
    responses: {
      'GET /api/courts/c1': court,
      'GET /api/courts/c1/events': buildPage([]),
      'GET /api/courts/c1/availability': { days: [], nextFreeAt: null },
      ...responses,
    },
    ...options,
  });
}

it('acceptance 4: has no Book button for a public court', async () => {
  await renderCourt(buildCourt());
  expect(screen.getByText('Open play')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});

it('opens the slot picker for a bookable court', async () => {
  const { navigation } = await renderCourt(buildBookableCourt());
  fireEvent.press(screen.getByRole('button', { name: 'Book' }));
  expect(navigation.navigate).toHaveBeenCalledWith('SlotPicker', { courtId: 'c1' });
});

it('disables Book when offline', async () => {
  await renderCourt(buildBookableCourt(), { offline: true });
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

it('offers Call for a reservable court that takes no in-app bookings', async () => {
  const { services } = await renderCourt(
    buildCourt({ isReservable: true, phone: '(919) 555-0142' }),
  );
  fireEvent.press(screen.getByRole('button', { name: 'Call to reserve' }));
  await waitFor(() => expect(services.sharing.openedUrls).toEqual(['tel:9195550142']));
});

it('opens directions in the maps app', async () => {
  const { services } = await renderCourt(buildCourt());
  fireEvent.press(screen.getByRole('button', { name: 'Directions' }));
  await waitFor(() =>
    expect(services.sharing.openedUrls).toEqual(['https://maps.apple.com/?daddr=35.83,-78.6']),
  );
});

it('lists the upcoming events', async () => {
  await renderCourt(buildCourt(), {
    responses: { 'GET /api/courts/c1/events': buildPage([buildEvent()]) },
  });
  expect(await screen.findByText('Spring Open')).toBeOnTheScreen();
});

it('falls back to the directory entry when its own request cannot connect', async () => {
  await renderCourt(networkError(), {
    responses: { 'GET /api/courts': buildPage([buildCourt()]) },
  });
  expect(await screen.findByText('Millpond Park')).toBeOnTheScreen();
});

it('sends a correction', async () => {
  const route = 'POST /api/courts/c1/corrections';
  const { fakeApi } = await renderCourt(buildCourt(), { responses: { [route]: {} } });
  fireEvent.press(screen.getByRole('button', { name: /^Suggest a correction/ }));
  fireEvent.changeText(await screen.findByLabelText('What should change?'), 'It has lights.');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText(/^Thanks!/);
  expect(fakeApi.getRequests(route)[0].body).toEqual({ message: 'It has lights.' });
});
