import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildBookableCourt } from '../../courts/testFactories';
import { SlotPickerScreen } from './SlotPickerScreen';

const SLOTS_ROUTE = 'GET /api/courts/c1/slots';
const BOOK_ROUTE = 'POST /api/bookings';
const ALERT_ROUTE = 'PUT /api/courts/c1/slot-alert';

/** `utcHour` 19 is 2 PM in New York. */
function buildSlot(utcHour, status = 'free', date = '2027-03-05') {
  const [startAt, endAt] = [utcHour, utcHour + 1].map(
    (hour) => `${date}T${String(hour).padStart(2, '0')}:00:00Z`,
  );
  return { startAt, endAt, status, ownBookingId: null, hasAlert: false };
}

async function renderPicker(responses, options) {
  const view = await renderScreen(SlotPickerScreen, {
    params: { courtId: 'c1' },
    responses: {
      'GET /api/courts/c1': buildBookableCourt(),
      'GET /api/courts/c1/availability': {
        days: [{ date: '2027-03-05', slotCount: 3, freeSlotCount: 2 }],
        nextFreeAt: null,
      },
      [SLOTS_ROUTE]: [buildSlot(19), buildSlot(20), buildSlot(21, 'taken')],
      ...responses,
    },
    ...options,
  });
  await screen.findAllByRole('checkbox');
  return view;
}

function pressSlot(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
}

it('books consecutive slots together and opens Checkout', async () => {
  const { fakeApi, navigation } = await renderPicker({
    [BOOK_ROUTE]: { id: 'b1', status: 'pending' },
  });
  pressSlot('2:00 PM, $40');
  pressSlot('3:00 PM, $40');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await waitFor(() =>
    expect(navigation.navigate).toHaveBeenCalledWith('Checkout', {
      kind: 'court',
      purchaseId: 'b1',
    }),
  );
  expect(fakeApi.getRequests(BOOK_ROUTE)[0].body).toEqual({
    courtId: 'c1',
    startAt: '2027-03-05T19:00:00Z',
    endAt: '2027-03-05T21:00:00Z',
  });
});

it('acceptance 5: says so when the slot was taken first', async () => {
  await renderPicker({ [BOOK_ROUTE]: apiError(409, 'slot_taken') });
  pressSlot('2:00 PM, $40');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  expect(await screen.findByText('That time was just taken. Pick another.')).toBeOnTheScreen();
});

it('drops a selection that another user books', async () => {
  const { fakeApi, socket } = await renderPicker();
  pressSlot('2:00 PM, $40');
  fakeApi.setResponse(SLOTS_ROUTE, [buildSlot(19, 'taken')]);
  await socket.receive('court:availability', { courtId: 'c1' });
  await screen.findByText('That time was just taken');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

it('shows a change made before the room was joined', async () => {
  const { fakeApi, socket } = await renderPicker();
  fakeApi.setResponse(SLOTS_ROUTE, [buildSlot(19, 'taken')]);
  await socket.acknowledgeLatest('room:join');
  expect(await screen.findByRole('checkbox', { name: '2:00 PM, Booked' })).toBeOnTheScreen();
});

it('sets an alert on a booked slot', async () => {
  const { fakeApi } = await renderPicker({ [ALERT_ROUTE]: {} });
  pressSlot('4:00 PM, Booked');
  await screen.findByText("We'll tell you if 4:00 PM opens up.");
  expect(fakeApi.getRequests(ALERT_ROUTE)[0].body).toEqual({
    startAt: '2027-03-05T21:00:00Z',
    isEnabled: true,
  });
});

it("labels slots in the court's time zone and names it", async () => {
  await renderPicker({
    'GET /api/courts/c1': buildBookableCourt({ timeZone: 'Pacific/Marquesas' }),
  });
  expect(screen.getByRole('checkbox', { name: '9:30 AM, $40' })).toBeOnTheScreen();
  expect(screen.getByText(/^Times are local to the court/)).toBeOnTheScreen();
});

it('distinguishes the repeated hour when daylight saving ends', async () => {
  await renderPicker({
    [SLOTS_ROUTE]: [5, 6].map((hour) => buildSlot(hour, 'free', '2027-11-07')),
  });
  expect(screen.getAllByText(/^1:00 AM/).map(({ props }) => props.children)).toEqual([
    '1:00 AM EDT',
    '1:00 AM EST',
  ]);
});

it('disables Continue when offline', async () => {
  await renderPicker({}, { offline: true });
  pressSlot('2:00 PM, $40');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
