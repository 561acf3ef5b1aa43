import { fillCardForm } from '../../support/payments.js';

/** Returns the checkout link of an open hold, which it first makes if there is none. */
async function getCheckoutLink(api) {
  const { actionItems } = await api.get('/api/agenda/upcoming');
  const hold = actionItems.find(({ kind }) => kind === 'event');
  if (hold) {
    return `checkout/event/${hold.purchaseId}`;
  }
  const { items } = await api.get('/api/events', { lat: 35.78, lng: -78.64, limit: 100 });
  const { items: entered } = await api.get('/api/agenda/upcoming');
  const event = items.findLast(
    ({ id, status, registersTeams, feeCents, paymentMode }) =>
      status === 'open' &&
      !registersTeams &&
      feeCents > 0 &&
      paymentMode === 'in_app' &&
      !entered.some(({ sourceId }) => sourceId === id),
  );
  const registration = await api.post(`/api/events/${event.id}/registrations`, {});
  return `checkout/event/${registration.id}`;
}

async function getPaidPurchaseParams(api) {
  const { items } = await api.get('/api/agenda/upcoming');
  const { items: receipts } = await api.get('/api/payments');
  const { kind, purchaseId } = items.findLast(
    (item) =>
      item.kind === 'court' &&
      receipts.some(({ link, status }) => link === item.link && status === 'paid'),
  );
  return { kind, purchaseId };
}

async function payWithDeclinedCard(page) {
  await page.getByRole('radio', { name: /Use a new card/ }).click();
  await fillCardForm(page, '4000000000000002');
  await page.getByRole('button', { name: /^Pay \$/ }).click();
  await page.getByText(/was declined/).waitFor();
}

const pressButton = (name) => (page) => page.getByRole('button', { name }).first().click();

export default [
  { name: 'checkout', login: 'maya', link: getCheckoutLink },
  {
    name: 'checkout-declined',
    login: 'maya',
    link: getCheckoutLink,
    act: payWithDeclinedCard,
    states: ['loaded', 'small'],
  },
  {
    name: 'checkout-result',
    login: 'maya',
    screen: 'CheckoutResult',
    params: getPaidPurchaseParams,
  },
  { name: 'saved-cards', login: 'maya', screen: 'SavedCards' },
  { name: 'saved-cards-add', login: 'maya', screen: 'SavedCards', act: pressButton('Add a card') },
  { name: 'payment-history', login: 'maya', link: 'payments' },
  { name: 'payment-history-receipt', login: 'maya', link: 'payments', act: pressButton(/, Paid$/) },
  { name: 'payouts', login: 'omar', link: 'payouts' },
  { name: 'payouts-statement', login: 'omar', link: 'payouts', act: pressButton(/, Collecting$/) },
  { name: 'payouts-onboarding', login: 'renee', link: 'payouts', states: ['loaded', 'small'] },
];
