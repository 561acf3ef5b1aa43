import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildReceipt } from '../testFactories';
import { PaymentHistoryScreen } from './PaymentHistoryScreen';

function renderHistory(receipts) {
  return renderScreen(PaymentHistoryScreen, {
    responses: { 'GET /api/payments': buildPage(receipts) },
  });
}

it('shows the state of a refund', async () => {
  await renderHistory([buildReceipt({ status: 'refund_pending' })]);
  expect(await screen.findByText('Refund on its way')).toBeOnTheScreen();
});

it('shares a receipt', async () => {
  const { services } = await renderHistory([buildReceipt()]);
  fireEvent.press(await screen.findByText('Oak City Sand Open'));
  fireEvent.press(await screen.findByLabelText('Share'));
  expect(services.sharing.sharedItems[0].message).toContain('Team entry fee: $60.00');
});

it('shows the empty state', async () => {
  await renderHistory([]);
  expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
});
