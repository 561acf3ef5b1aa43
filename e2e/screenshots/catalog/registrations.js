import { findDemoEvent } from '../../support/events.js';

function linkToEvent(name, suffix = '') {
  return async (api) => `events/${(await findDemoEvent(api, name)).id}${suffix}`;
}

/** Returns a link builder that first registers the signed-in player, unless an earlier capture did. */
function linkToRegisteredEvent(name) {
  return async (api) => {
    const { id } = await findDemoEvent(api, name);
    const viewer = await api.get(`/api/events/${id}/viewer-registration`);
    if (!viewer.registration) {
      await api.post(`/api/events/${id}/registrations`, {});
    }
    return `events/${id}`;
  };
}

function createPressAction(role, name) {
  return (page) => page.getByRole(role, { name, exact: true }).first().click();
}

const entriesTab = { login: 'maya', link: linkToEvent('Lakeside Doubles', '?tab=teams') };
const organizerList = { login: 'omar', link: linkToEvent('Queen of the Beach', '/registrations') };

export default [
  { name: 'entries', ...entriesTab },
  { name: 'entries-free-agents', ...entriesTab, act: createPressAction('radio', 'Free agents') },
  { name: 'register-team', ...entriesTab, act: createPressAction('button', 'Register') },
  {
    name: 'register-waitlist',
    login: 'maya',
    link: linkToEvent('Queen of the Beach'),
    act: createPressAction('button', 'Join waitlist'),
  },
  {
    name: 'register-hold',
    login: 'renee',
    link: linkToRegisteredEvent('Night Lights Sixes'),
    states: ['loaded', 'small'],
  },
  {
    name: 'register-manage',
    login: 'maya',
    link: linkToEvent('Oak City Sand Open'),
    act: createPressAction('button', 'Manage'),
  },
  { name: 'registrations', ...organizerList },
  {
    name: 'registrations-actions',
    login: 'omar',
    link: linkToEvent('Oak City Sand Open', '/registrations'),
    act: createPressAction('button', /^Options for/),
  },
  {
    name: 'registrations-walk-ups',
    ...organizerList,
    act: createPressAction('button', 'Add walk-ups'),
  },
];
