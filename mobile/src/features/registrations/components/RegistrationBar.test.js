import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiError } from '../../../../tests/fakeApi';
import { renderWithProviders } from '../../../../tests/renderScreen';
import { buildEvent } from '../../events/testFactories';
import { buildCaptainViewer, buildRegistration, buildViewer } from '../testFactories';
import { RegistrationBar } from './RegistrationBar';

const REGISTER = 'POST /api/events/e1/registrations';
const CANCEL = 'POST /api/registrations/r1/cancellation';
const PAID_FIELDS = { feeCents: 4000, paidCents: 4000, paymentState: 'paid_in_app' };

function renderBar(viewer, responses = {}, options = {}) {
  return renderWithProviders(<RegistrationBar event={buildEvent()} />, {
    user: { id: 'maya' },
    responses: { 'GET /api/events/e1/viewer-registration': viewer, ...responses },
    ...options,
  });
}

async function pressButton(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function expectRequest(fakeApi, route, body) {
  return waitFor(() => expect(fakeApi.getRequests(route)).toMatchObject([body ? { body } : {}]));
}

it('opens checkout for a held spot', async () => {
  const { navigation } = await renderBar(buildViewer({ feeCents: 4000 }), {
    [REGISTER]: buildRegistration({ status: 'pending_payment' }),
  });
  await pressButton('Register');
  await pressButton('Continue to payment');
  await waitFor(() =>
    expect(navigation.navigate).toHaveBeenCalledWith('Checkout', {
      kind: 'event',
      purchaseId: 'r1',
    }),
  );
});

it('registers the lineup that the captain picked', async () => {
  const { fakeApi } = await renderBar(buildCaptainViewer(), { [REGISTER]: buildRegistration() });
  await pressButton('Register');
  await pressButton('Theo Lane', 'checkbox');
  await pressButton('Kim Dunn', 'checkbox');
  await pressButton('Confirm registration');
  await expectRequest(fakeApi, REGISTER, { teamId: 't1', lineupIds: ['maya', 'kim'] });
});

it('disables registration of a doubles lineup with three players', async () => {
  await renderBar(buildCaptainViewer());
  await pressButton('Register');
  await pressButton('Kim Dunn', 'checkbox');
  expect(screen.getByRole('button', { name: 'Confirm registration' })).toBeDisabled();
});

it('names the player who is already registered', async () => {
  await renderBar(buildCaptainViewer(), {
    [REGISTER]: apiError(409, 'player_already_registered', { displayName: 'Theo Lane' }),
  });
  await pressButton('Register');
  await pressButton('Confirm registration');
  expect(await screen.findByText(/Theo Lane is already playing/)).toBeOnTheScreen();
});

it('joins the free agents of a team event', async () => {
  const route = 'PUT /api/events/e1/free-agents/me';
  const { fakeApi } = await renderBar(buildCaptainViewer({ captainedTeams: [] }), {
    [route]: null,
  });
  await pressButton('Register');
  await pressButton('As a free agent', 'radio');
  await pressButton('Join as a free agent');
  await expectRequest(fakeApi, route);
});

it('sends the consent to an automatic charge with a waitlist registration', async () => {
  const { fakeApi } = await renderBar(buildViewer({ feeCents: 4000, remainingCapacity: 0 }), {
    'GET /api/cards': [{ id: 'c1', lastDigits: '4242', isDefault: true }],
    [REGISTER]: buildRegistration({ status: 'waitlisted', waitlistPosition: 2 }),
  });
  await pressButton('Join waitlist');
  fireEvent(await screen.findByRole('switch', { name: /Charge my card/ }), 'valueChange', true);
  await pressButton('Join the waitlist');
  await expectRequest(fakeApi, REGISTER, { allowsAutoCharge: true });
});

it('disables Register when offline', async () => {
  await renderBar(buildViewer(), {}, { offline: true });
  expect(await screen.findByRole('button', { name: 'Register' })).toBeDisabled();
});

it.each([
  [{ status: 'waitlisted', waitlistPosition: 2 }, '2nd in line'],
  [{ status: 'pending_payment', isOffer: true, paymentDueAt: '2099-01-01T00:00:00Z' }, /Yours for/],
  [{ feeCents: 1500, paymentState: 'unpaid' }, 'Pay $15 in person'],
  [{ isShort: true }, 'Lineup is short'],
])('describes the registration %j', async (fields, expectedText) => {
  await renderBar(buildViewer({ registration: buildRegistration(fields) }));
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it.each([
  [4000, /\$40 goes back/],
  [0, /No refund/],
])('states a refund of %i cents before cancelling', async (refundCents, expectedText) => {
  const registration = buildRegistration(PAID_FIELDS);
  const { fakeApi } = await renderBar(buildViewer({ registration, refundCents }), {
    [CANCEL]: registration,
  });
  await pressButton('Manage');
  await pressButton('Cancel registration');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  await pressButton('Yes, cancel registration');
  await expectRequest(fakeApi, CANCEL, { expectedRefundCents: refundCents });
});

it('withdraws a drawn registration after the start', async () => {
  const route = 'POST /api/registrations/r1/withdrawal';
  const registration = buildRegistration({ isDrawn: true });
  const { fakeApi } = await renderBar(buildViewer({ registration, hasStarted: true }), {
    [route]: null,
  });
  await pressButton('Manage');
  await pressButton('Withdraw');
  await pressButton('Yes, withdraw');
  await expectRequest(fakeApi, route);
});

it('lets a listed player leave the lineup but not cancel', async () => {
  await renderBar(
    buildViewer({ registration: buildRegistration({ teamId: 't1' }), canManage: false }),
  );
  await pressButton('Manage');
  expect(await screen.findByRole('button', { name: 'Leave the lineup' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Cancel registration' })).toBeNull();
});
