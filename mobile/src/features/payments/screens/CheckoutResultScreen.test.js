import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildCheckout, buildReceipt } from '../testFactories';
import { CheckoutResultScreen } from './CheckoutResultScreen';

function renderResult(receipt) {
  return renderScreen(CheckoutResultScreen, {
    params: { kind: 'event', purchaseId: 'r1' },
    responses: { 'GET /api/checkout/event/r1': buildCheckout({ status: 'confirmed', receipt }) },
  });
}

it('shows the card that was charged', async () => {
  await renderResult(buildReceipt());
  expect(await screen.findByText('Visa •••• 4242')).toBeOnTheScreen();
});

it('shows no payment for a purchase that was confirmed without one', async () => {
  await renderResult(null);
  expect(await screen.findByText('Nothing to pay')).toBeOnTheScreen();
});

it('returns to the event', async () => {
  const { navigation } = await renderResult(buildReceipt());
  fireEvent.press(await screen.findByLabelText('View event'));
  expect(navigation.popTo).toHaveBeenCalledWith('EventDetail', { eventId: 'event-1' });
});
