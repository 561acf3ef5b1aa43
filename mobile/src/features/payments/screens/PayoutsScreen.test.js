import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { PayoutsScreen } from './PayoutsScreen';

const ONBOARDING_URL = 'https://processor.example.com/onboarding';
const STATEMENT = {
  id: 'event-1',
  kind: 'event',
  status: 'collecting',
  title: 'Oak City Sand Open',
  startAt: '2027-04-17T13:00:00Z',
  timeZone: 'America/New_York',
  paymentCount: 17,
  collectedCents: 102000,
  refundedCents: 6000,
  feeCents: 4800,
  deductionCents: 0,
  netCents: 91200,
  lateRefundCents: 0,
  sentAt: null,
};

function renderPayouts(overviewOverrides) {
  return renderScreen(PayoutsScreen, {
    responses: {
      'GET /api/payouts/overview': {
        onboardingStatus: 'complete',
        sentCents: 0,
        unsentCents: 91200,
        outstandingDeductionCents: 0,
        nextStatement: STATEMENT,
        ...overviewOverrides,
      },
      'GET /api/payouts/statements': buildPage([STATEMENT]),
      'POST /api/payouts/onboarding': { onboardingUrl: ONBOARDING_URL },
    },
  });
}

it('explains the next payout', async () => {
  await renderPayouts();
  const description = '$960.00 collected, less the 5% fee. Sent when the event ends.';
  expect(await screen.findByText(description)).toBeOnTheScreen();
});

it('deducts earlier refunds from the next payout', async () => {
  await renderPayouts({ outstandingDeductionCents: 1200 });
  expect(await screen.findByText('$900.00')).toBeOnTheScreen();
});

it('itemizes a statement', async () => {
  await renderPayouts();
  fireEvent.press(await screen.findByText('Oak City Sand Open'));
  expect(await screen.findByText('$1,020.00')).toBeOnTheScreen();
  expect(screen.getByText('−$60.00')).toBeOnTheScreen();
  expect(screen.getByText('−$48.00')).toBeOnTheScreen();
});

it("opens the processor's onboarding page", async () => {
  const { services } = await renderPayouts({ onboardingStatus: 'not_started' });
  fireEvent.press(await screen.findByLabelText('Set up payouts'));
  await waitFor(() => expect(services.sharing.openedUrls).toEqual([ONBOARDING_URL]));
});

it('says that payouts are unavailable on a server with no processor', async () => {
  await renderPayouts({ onboardingStatus: 'unavailable' });
  expect(await screen.findByText("Payouts aren't available yet")).toBeOnTheScreen();
});
