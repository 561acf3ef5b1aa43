import { buildPlayer } from '../registrations/testFactories';

/** Returns a team of two whose captain, "maya", is the viewer. */
export function buildTeam(overrides = {}) {
  return {
    id: 't1',
    name: 'Block Party',
    memberCount: 2,
    viewerStatus: 'confirmed',
    isViewerCaptain: true,
    shareCode: 'K7QM-4XPD',
    createdAt: '2026-05-01T12:00:00Z',
    isDisbanded: false,
    members: [
      {
        user: buildPlayer('maya', 'Maya Brooks'),
        status: 'confirmed',
        isCaptain: true,
        rating: null,
      },
      {
        user: buildPlayer('theo', 'Theo Lane'),
        status: 'confirmed',
        isCaptain: false,
        rating: null,
      },
    ],
    ...overrides,
  };
}
