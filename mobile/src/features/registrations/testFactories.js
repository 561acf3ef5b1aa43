export function buildPlayer(id, displayName) {
  return { id, displayName, username: id, photoUrl: null };
}

/** Returns a confirmed, free registration of one player. */
export function buildRegistration(overrides = {}) {
  return {
    id: 'r1',
    eventId: 'e1',
    userId: 'maya',
    teamId: null,
    name: 'Maya Brooks',
    players: [buildPlayer('maya', 'Maya Brooks')],
    status: 'confirmed',
    waitlistPosition: null,
    paymentDueAt: null,
    feeCents: 0,
    paidCents: 0,
    paymentMode: 'in_app',
    paymentState: 'not_due',
    seed: null,
    finalRank: null,
    isGuest: false,
    isShort: false,
    isWithdrawn: false,
    isOffer: false,
    isPromotionPaused: false,
    isDrawn: false,
    isCheckedIn: false,
    allowsAutoCharge: false,
    ...overrides,
  };
}

/** Returns the state of a viewer who can register for a free event of individuals. */
export function buildViewer(overrides = {}) {
  return {
    isOpen: true,
    hasStarted: false,
    registersTeams: false,
    lineupSize: { minimum: 1, maximum: 1 },
    remainingCapacity: 3,
    waitlistCount: 0,
    feeCents: 0,
    paymentMode: 'in_app',
    refundDeadline: '2099-04-15T13:00:00Z',
    registration: null,
    canManage: true,
    refundCents: 0,
    isFreeAgent: false,
    captainedTeams: [],
    ...overrides,
  };
}

/** Returns the state of a captain of three players in a doubles event. */
export function buildCaptainViewer(overrides = {}) {
  const members = [
    buildPlayer('maya', 'Maya Brooks'),
    buildPlayer('theo', 'Theo Lane'),
    buildPlayer('kim', 'Kim Dunn'),
  ].map((user) => ({ user, isRegistered: false }));
  return buildViewer({
    registersTeams: true,
    lineupSize: { minimum: 2, maximum: 2 },
    captainedTeams: [{ id: 't1', name: 'Block Party', members }],
    ...overrides,
  });
}
