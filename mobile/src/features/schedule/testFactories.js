export function buildAgendaItem(overrides) {
  return {
    kind: 'event',
    purchaseId: 'r1',
    status: 'confirmed',
    title: 'Oak City Sand Open',
    venue: 'Lakeside Sand Courts',
    detail: null,
    surface: 'sand',
    sourceId: 'event-1',
    startAt: '2027-04-17T13:00:00Z',
    endAt: null,
    timeZone: 'America/New_York',
    link: 'events/event-1',
    paymentDueAt: null,
    inPersonDueCents: 0,
    waitlistPosition: null,
    finalRank: null,
    ...overrides,
  };
}
