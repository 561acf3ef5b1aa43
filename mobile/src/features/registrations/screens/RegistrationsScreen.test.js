import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildPage } from '../../../../tests/factories';
import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildRegistration } from '../testFactories';
import { RegistrationsScreen } from './RegistrationsScreen';

const LIST = 'GET /api/events/e1/registrations';
const ADD_GUESTS = 'POST /api/events/e1/guest-registrations';
const SUMMARY = {
  eventName: 'Spring Open',
  capacity: 8,
  registersTeams: false,
  isFinished: false,
  counts: {
    active: 9,
    confirmed: 8,
    pendingPayment: 0,
    waitlisted: 1,
    unpaid: 0,
    notCheckedIn: 8,
    closed: 0,
  },
};

async function renderList(registrationFields, responses = {}) {
  const result = await renderScreen(RegistrationsScreen, {
    params: { eventId: 'e1' },
    responses: {
      'GET /api/events/e1/registration-summary': SUMMARY,
      [LIST]: buildPage([buildRegistration(registrationFields)]),
      ...responses,
    },
  });
  await screen.findByText('Maya Brooks');
  return result;
}

async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function expectBodies(fakeApi, route, bodies) {
  return waitFor(() => expect(fakeApi.getRequests(route).map(({ body }) => body)).toEqual(bodies));
}

it('filters by status', async () => {
  const { fakeApi } = await renderList();
  await pressButton('Waitlist · 1', 'radio');
  await waitFor(() => expect(fakeApi.getRequests(LIST).at(-1).params.status).toBe('waitlisted'));
});

it('checks an entry in with one tap', async () => {
  const route = 'PATCH /api/registrations/r1/attendance';
  const { fakeApi } = await renderList({}, { [route]: null });
  await pressButton('Check in Maya Brooks');
  await expectBodies(fakeApi, route, [{ isCheckedIn: true }]);
});

it('asks before approving past capacity', async () => {
  const route = 'POST /api/registrations/r1/approval';
  const capacityError = apiError(409, 'capacity_exceeded', { reservedCount: 9, capacity: 8 });
  const { fakeApi } = await renderList(
    { status: 'waitlisted', waitlistPosition: 1 },
    { [route]: ({ body }) => (body.exceedsCapacity ? null : capacityError) },
  );
  await pressButton('Options for Maya Brooks');
  await pressButton(/^Approve/);
  await pressButton('Go over capacity');
  await expectBodies(fakeApi, route, [{ exceedsCapacity: false }, { exceedsCapacity: true }]);
});

it('states the amount before refunding', async () => {
  await renderList({ feeCents: 4000, paidCents: 4000, paymentState: 'paid_in_app' });
  await pressButton('Options for Maya Brooks');
  await pressButton('Refund $40 and remove');
  expect(await screen.findByText(/\$40 goes back/)).toBeOnTheScreen();
});

it('replaces a no-show with a walk-up', async () => {
  const route = 'POST /api/registrations/r1/replacement';
  const { fakeApi } = await renderList({ isDrawn: true }, { [route]: null });
  await pressButton('Options for Maya Brooks');
  await pressButton('Replace a no-show');
  fireEvent.changeText(await screen.findByLabelText(/walk-up$/i), 'Ana Kowal');
  await pressButton('Replace');
  await expectBodies(fakeApi, route, [{ guestName: 'Ana Kowal' }]);
});

it('offers to replace a no-show that was already withdrawn', async () => {
  await renderList({ isDrawn: true, isWithdrawn: true });
  await pressButton('Options for Maya Brooks');
  expect(await screen.findByText('Replace a no-show')).toBeOnTheScreen();
});

it('keeps a pasted list that the server refuses', async () => {
  await renderList({}, { [ADD_GUESTS]: apiError(422, 'guest_list_too_long', { limit: 256 }) });
  await pressButton('Add walk-ups');
  fireEvent.changeText(await screen.findByLabelText('Player names'), 'Ana\nLuis');
  await pressButton('Add to the event');
  expect(await screen.findByText('Add up to 256 names at a time.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Player names')).toHaveDisplayValue('Ana\nLuis');
});

it('opens the CSV download', async () => {
  const downloadPath = '/api/registration-export?token=abc';
  const { services } = await renderList(
    {},
    { 'POST /api/events/e1/registration-exports': { downloadPath } },
  );
  await pressButton('More');
  await pressButton('Export as CSV');
  await waitFor(() =>
    expect(services.sharing.openedUrls).toEqual([expect.stringContaining(downloadPath)]),
  );
});
