export function buildCheckout(overrides) {
  return {
    status: 'owed',
    title: 'Oak City Sand Open',
    lines: ['Sat, Apr 17 at 9:00 AM'],
    surface: 'sand',
    sourceId: 'event-1',
    itemLabel: 'Team entry fee',
    amountCents: 6000,
    timeZone: 'America/New_York',
    paymentDueAt: new Date(Date.now() + 600000).toISOString(),
    refundDeadline: '2027-04-15T13:00:00Z',
    link: 'events/event-1',
    receipt: null,
    ...overrides,
  };
}

export function buildReceipt(overrides) {
  return {
    id: 'payment-1',
    number: 'A1B2-C3D4',
    kind: 'event',
    status: 'paid',
    title: 'Oak City Sand Open',
    itemLabel: 'Team entry fee',
    link: 'events/event-1',
    amountCents: 6000,
    cardBrand: 'Visa',
    cardLastDigits: '4242',
    paidAt: '2027-01-05T15:00:00Z',
    refundedAt: null,
    ...overrides,
  };
}

export function buildSavedCard(overrides) {
  return {
    id: 'card-1',
    brand: 'Visa',
    lastDigits: '4242',
    expiryMonth: 8,
    expiryYear: 2060,
    isDefault: true,
    ...overrides,
  };
}

export function buildCardProcessor(overrides) {
  return {
    isAvailable: true,
    isWalletAvailable: true,
    tokenizeCard: async () => 'pm_card',
    tokenizeWallet: async () => 'pm_wallet',
    ...overrides,
  };
}
