/** What differs between the three kinds of purchase. `getRoute` names the purchase's own screen. */
export const PURCHASE_KINDS = {
  event: {
    icon: 'trophy-outline',
    holdLabel: 'Spot held',
    closedTitle: 'This spot is no longer held',
    paidMessage: "You're in. See you on the court.",
    openLabel: 'View event',
    getRoute: ({ sourceId }) => ['EventDetail', { eventId: sourceId }],
  },
  court: {
    icon: 'map-marker-outline',
    holdLabel: 'Time held',
    closedTitle: 'This time is no longer held',
    paidMessage: 'The court is yours.',
    openLabel: 'View booking',
    getRoute: ({ purchaseId }) => ['CourtBooking', { bookingId: purchaseId }],
  },
  coaching: {
    icon: 'whistle-outline',
    holdLabel: 'Time held',
    closedTitle: 'This time is no longer held',
    paidMessage: "Your request is with the coach. If they can't take it, you get a full refund.",
    openLabel: 'View session',
    getRoute: ({ purchaseId }) => ['SessionDetail', { sessionId: purchaseId }],
  },
};
