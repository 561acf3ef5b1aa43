import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildCourt } from '../../courts/testFactories';
import { CourtBookingScreen } from './CourtBookingScreen';

const BOOKING_ROUTE = 'GET /api/bookings/b1';
const CANCEL_ROUTE = 'POST /api/bookings/b1/cancel';

function buildBooking(overrides) {
  return {
    id: 'b1',
    court: buildCourt(),
    courtPhone: null,
    startAt: '2030-03-05T23:00:00Z',
    endAt: '2030-03-06T00:00:00Z',
    amountCents: 4000,
    status: 'confirmed',
    paymentDueAt: null,
    cancellationCause: null,
    isCancellable: true,
    refundDeadline: '2030-03-03T23:00:00Z',
    refundableCents: 4000,
    ...overrides,
  };
}

function renderBooking(overrides) {
  return renderScreen(CourtBookingScreen, {
    params: { bookingId: 'b1' },
    responses: { [BOOKING_ROUTE]: buildBooking(overrides), [CANCEL_ROUTE]: {} },
  });
}

it('states the refund before it cancels', async () => {
  const { fakeApi } = await renderBooking();
  fireEvent.press(screen.getByRole('button', { name: 'Cancel booking' }));
  await screen.findByText("You'll get a full refund of $40.");
  fireEvent.press(screen.getByRole('button', { name: 'Yes, cancel' }));
  await waitFor(() => expect(fakeApi.getRequests(CANCEL_ROUTE)).toHaveLength(1));
});

it('warns of no refund if the deadline passed after the screen loaded', async () => {
  const { fakeApi } = await renderBooking();
  fakeApi.setResponse(BOOKING_ROUTE, buildBooking({ refundableCents: 0 }));
  fireEvent.press(screen.getByRole('button', { name: 'Cancel booking' }));
  expect(await screen.findByText(/you won't get a refund/)).toBeOnTheScreen();
});

it('opens Checkout for an unpaid booking', async () => {
  const { navigation } = await renderBooking({ status: 'pending' });
  fireEvent.press(screen.getByRole('button', { name: 'Pay now' }));
  expect(navigation.navigate).toHaveBeenCalledWith('Checkout', { kind: 'court', purchaseId: 'b1' });
});

it.each([
  [{ status: 'refunded', cancellationCause: 'admin' }, 'Cancelled by the court'],
  [{ status: 'cancelled', cancellationCause: 'payment_overdue' }, 'Your hold ran out'],
])('explains the cancellation %j', async (fields, expectedTitle) => {
  await renderBooking({ ...fields, isCancellable: false });
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
