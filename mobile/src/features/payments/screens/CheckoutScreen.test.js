import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiError, networkError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { cardProcessor as releaseCardProcessor } from '../../../services/native/cardProcessor';
import { buildCardProcessor, buildCheckout, buildReceipt, buildSavedCard } from '../testFactories';
import { CheckoutScreen } from './CheckoutScreen';

const PARAMS = { kind: 'event', purchaseId: 'r1' };
const PAY_ROUTE = 'POST /api/checkout/event/r1/payment';

function renderCheckout({ checkout, cards = [], payment = buildReceipt(), ...options } = {}) {
  return renderScreen(CheckoutScreen, {
    params: PARAMS,
    services: { cardProcessor: buildCardProcessor() },
    responses: {
      'GET /api/checkout/event/r1': buildCheckout(checkout),
      'GET /api/payments/availability': { isAvailable: true },
      'GET /api/cards': cards,
      [PAY_ROUTE]: payment,
    },
    ...options,
  });
}

const pressPay = async () => fireEvent.press(await screen.findByLabelText('Pay $60.00 now'));
const listPaymentBodies = (fakeApi) => fakeApi.getRequests(PAY_ROUTE).map(({ body }) => body);

it('states the hold and the refund deadline before paying', async () => {
  await renderCheckout();
  expect(await screen.findByText(/Spot held/)).toBeOnTheScreen();
  expect(screen.getByText(/Full refund if you cancel by .*Apr 15.* at 9:00 AM/)).toBeOnTheScreen();
});

it('warns before paying when there is no refund', async () => {
  await renderCheckout({ checkout: { refundDeadline: null } });
  expect(await screen.findByText(/no refund if you cancel/)).toBeOnTheScreen();
});

it('pays with the default card and opens the result', async () => {
  const { fakeApi, navigation } = await renderCheckout({ cards: [buildSavedCard()] });
  await screen.findByText('Visa •••• 4242');
  await pressPay();
  await waitFor(() => expect(navigation.replace).toHaveBeenCalledWith('CheckoutResult', PARAMS));
  expect(listPaymentBodies(fakeApi)).toEqual([{ savedCardId: 'card-1' }]);
});

it('sends only the token of a new card to the API', async () => {
  const { fakeApi } = await renderCheckout();
  fireEvent.changeText(await screen.findByLabelText('Card number'), '4242424242424242');
  fireEvent.changeText(screen.getByLabelText('Expiry'), '860');
  fireEvent.changeText(screen.getByLabelText('Security code'), '123');
  await pressPay();
  await waitFor(() =>
    expect(listPaymentBodies(fakeApi)).toEqual([{ paymentMethodId: 'pm_card', savesCard: false }]),
  );
});

it('pays with the wallet', async () => {
  const { fakeApi } = await renderCheckout();
  fireEvent.press(await screen.findByLabelText('Pay with wallet'));
  await waitFor(() => expect(listPaymentBodies(fakeApi)[0].paymentMethodId).toBe('pm_wallet'));
});

it('acceptance 11: shows the decline and offers a retry', async () => {
  await renderCheckout({
    cards: [buildSavedCard({ lastDigits: '0002' })],
    payment: apiError(402, 'card_declined', { lastDigits: '0002' }),
  });
  await screen.findByText('Visa •••• 0002');
  await pressPay();
  expect(await screen.findByText('Your card ending 0002 was declined')).toBeOnTheScreen();
  expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
});

it('does not claim that nothing was charged when the outcome is unknown', async () => {
  await renderCheckout({ cards: [buildSavedCard()], payment: networkError() });
  await screen.findByText('Visa •••• 4242');
  await pressPay();
  expect(await screen.findByText("We couldn't confirm your payment")).toBeOnTheScreen();
});

it('resumes at the result when the purchase is already paid', async () => {
  const { navigation } = await renderCheckout({
    checkout: { status: 'confirmed', receipt: buildReceipt() },
  });
  await waitFor(() => expect(navigation.replace).toHaveBeenCalledWith('CheckoutResult', PARAMS));
});

it('says when the hold has ended', async () => {
  await renderCheckout({ checkout: { status: 'closed' } });
  expect(await screen.findByText('This spot is no longer held')).toBeOnTheScreen();
});

it('disables paying when offline', async () => {
  await renderCheckout({ offline: true });
  expect(await screen.findByLabelText('Pay $60.00 now')).toBeDisabled();
  expect(screen.getByLabelText('Pay with wallet')).toBeDisabled();
});

it('says that payment is unavailable in a build with no processor', async () => {
  await renderCheckout({ services: { cardProcessor: releaseCardProcessor } });
  expect(await screen.findByText("Paying in the app isn't available yet")).toBeOnTheScreen();
});
