export function buildMessage(overrides) {
  return {
    id: 1,
    threadId: 't1',
    senderId: 'coach',
    clientId: `client-${overrides?.id ?? 1}`,
    body: 'Good luck!',
    sentAt: '2027-03-01T15:00:00Z',
    readAt: null,
    ...overrides,
  };
}

export function buildThread(overrides) {
  return {
    id: 't1',
    coachId: 'coach',
    playerId: 'player',
    peer: { id: 'coach', displayName: 'Renee Cole', username: 'renee', photoUrl: null },
    peerRole: 'coach',
    isPeerBlocked: false,
    lastMessage: buildMessage(),
    unreadCount: 0,
    ...overrides,
  };
}
