import { publishGuestDraw } from '../../support/draws.js';
import { findDemoEvent } from '../../support/events.js';

/** Completed events are not listed in Discover, so this reads the user's BB rating history. */
async function findRatedMatch(api, eventName) {
  const user = await api.get('/api/me');
  const { items } = await api.get(`/api/players/${user.id}/ratings/BB/history`, { limit: 50 });
  return items.find((match) => match.eventName === eventName);
}

function linkToActiveEvent(name, tab) {
  return async (api) => `events/${(await findDemoEvent(api, name)).id}?tab=${tab}`;
}

function linkToCompletedEvent(name, tab) {
  return async (api) => `events/${(await findRatedMatch(api, name)).eventId}?tab=${tab}`;
}

async function linkToLiveMatch(api) {
  const event = await findDemoEvent(api, 'Oak City Sand Open');
  const { matches } = await api.get(`/api/events/${event.id}/draw`);
  return `matches/${matches.find(({ status }) => status === 'live').id}`;
}

async function linkToLargeBracket(api) {
  const options = { name: 'Blue Ridge 64', entryCount: 64, currentTime: new Date() };
  return `events/${(await publishGuestDraw(api, options)).eventId}?tab=bracket`;
}

export default [
  { name: 'pools', login: 'maya', link: linkToActiveEvent('Oak City Sand Open', 'pools') },
  {
    name: 'league-standings',
    login: 'maya',
    link: linkToActiveEvent('Weeknight Sand League', 'pools'),
  },
  { name: 'match-list', login: 'maya', link: linkToActiveEvent('Oak City Sand Open', 'matches') },
  { name: 'bracket-live', login: 'maya', link: linkToActiveEvent('Triangle Knockout', 'bracket') },
  {
    name: 'bracket-double-elimination',
    login: 'maya',
    link: linkToCompletedEvent('Capital City Classic', 'bracket'),
    act: (page) => page.getByRole('button', { name: 'My match' }).click(),
  },
  { name: 'bracket-64', login: 'omar', link: linkToLargeBracket, states: ['loaded'] },
  {
    name: 'final-ranks',
    login: 'maya',
    link: linkToCompletedEvent('Neuse River Shootout', 'overview'),
    states: ['loaded', 'small'],
  },
  { name: 'match-detail-live', login: 'omar', link: linkToLiveMatch },
  {
    name: 'match-detail-final',
    login: 'maya',
    link: async (api) => `matches/${(await findRatedMatch(api, 'Neuse River Shootout')).matchId}`,
    states: ['loaded', 'small'],
  },
  {
    name: 'match-lineup',
    login: 'omar',
    link: linkToLiveMatch,
    act: (page) => page.getByRole('button', { name: 'Edit lineup' }).first().click(),
  },
];
