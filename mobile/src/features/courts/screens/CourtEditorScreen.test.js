import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildAdminBooking, buildBookableCourt } from '../testFactories';
import { CourtEditorScreen } from './CourtEditorScreen';

const COURT = buildBookableCourt();
const UPDATE_ROUTE = 'PUT /api/courts/c1';

function renderEditor(responses, tab) {
  return renderScreen(CourtEditorScreen, {
    params: { courtId: 'c1', tab },
    responses: { 'GET /api/courts/c1': COURT, ...responses },
  });
}

it('names the missing fields of a new court', async () => {
  await renderScreen(CourtEditorScreen);
  fireEvent.press(screen.getByRole('button', { name: 'Add court' }));
  expect(await screen.findByText('Choose a city.')).toBeOnTheScreen();
});

it('saves a typed price in cents', async () => {
  const { fakeApi } = await renderEditor({ [UPDATE_ROUTE]: COURT });
  fireEvent.changeText(screen.getByLabelText('Price per slot'), '$12.50');
  fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));
  await screen.findByText('Court saved.');
  expect(fakeApi.getRequests(UPDATE_ROUTE)[0].body.pricePerSlotCents).toBe(1250);
});

it('cancels conflicting bookings only after the admin confirms their list', async () => {
  const conflict = apiError(409, 'booking_conflict', { bookings: [buildAdminBooking()] });
  const { fakeApi } = await renderEditor({ [UPDATE_ROUTE]: conflict });
  fireEvent.press(screen.getByRole('button', { name: 'Save changes' }));
  await screen.findByText('Theo Lane');
  fakeApi.setResponse(UPDATE_ROUTE, COURT);
  fireEvent.press(screen.getByRole('button', { name: 'Cancel and refund $40' }));
  await screen.findByText('Court saved.');
  expect(fakeApi.getRequests(UPDATE_ROUTE).map(({ body }) => body.cancelBookingIds)).toEqual([
    [],
    ['b1'],
  ]);
});

it('shows why a photo was refused', async () => {
  await renderEditor({ 'POST /api/courts/c1/photos': apiError(422, 'invalid_image') }, 'photos');
  fireEvent.press(screen.getByRole('button', { name: 'Add a photo' }));
  expect(await screen.findByText(/isn't a photo we can read/)).toBeOnTheScreen();
});

it('shows what the court has collected', async () => {
  const page = { ...buildPage([buildAdminBooking()]), collectedCents: 128000 };
  await renderEditor({ 'GET /api/courts/c1/bookings': page }, 'bookings');
  expect(await screen.findByText('$1,280')).toBeOnTheScreen();
});
