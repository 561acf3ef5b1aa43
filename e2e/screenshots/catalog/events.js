import { findDemoEvent } from '../../support/events.js';

function linkToEvent(name) {
  return async (api) => `events/${(await findDemoEvent(api, name)).id}`;
}

function pressButton(name) {
  return (page) => page.getByRole('button', { name }).click();
}

export default [
  { name: 'discover', login: 'maya' },
  { name: 'discover-filters', login: 'maya', act: pressButton('Filters') },
  { name: 'discover-area', login: 'maya', location: 'denied', act: pressButton(/Search area/) },
  { name: 'event-detail', login: 'maya', link: linkToEvent('Lakeside Doubles') },
  { name: 'event-league', login: 'maya', link: linkToEvent('Weeknight Sand League') },
  {
    name: 'event-share',
    login: 'maya',
    link: linkToEvent('Oak City Sand Open'),
    act: pressButton('Share'),
  },
  { name: 'event-organizer', login: 'omar', link: linkToEvent('Lakeside Doubles') },
  {
    name: 'event-menu',
    login: 'omar',
    link: linkToEvent('Oak City Sand Open'),
    act: pressButton('Manage event'),
  },
  {
    name: 'event-completed',
    login: 'omar',
    link: async (api) => {
      const { items } = await api.get('/api/me/organized-events', { phase: 'past' });
      return `events/${items[0].id}`;
    },
  },
];
