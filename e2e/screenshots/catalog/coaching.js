const FORM_STATES = ['loaded', 'offline', 'small', 'loading', 'failed'];

async function findCoachId(api, username) {
  const { items } = await api.get('/api/coaches');
  return items.find(({ user }) => user.username === username).user.id;
}

async function findSession(api, phase) {
  const coachId = await findCoachId(api, 'renee');
  const { items } = await api.get('/api/coach-sessions', { coach_id: coachId, phase });
  return items[0];
}

function buildSessionLink(phase) {
  return async (api) => `sessions/${(await findSession(api, phase)).id}`;
}

function buildCoachLink(username) {
  return async (api) => `coaches/${await findCoachId(api, username)}`;
}

function buildPressAction(role, name) {
  return (page) => page.getByRole(role, { name }).first().click();
}

export default [
  { name: 'coaches', login: 'maya', screen: 'Tabs', params: { screen: 'Coaches' } },
  {
    name: 'coaches-filters',
    login: 'maya',
    screen: 'Tabs',
    params: { screen: 'Coaches' },
    act: buildPressAction('button', 'Filters'),
  },
  { name: 'coach-profile', login: 'maya', link: buildCoachLink('renee'), states: FORM_STATES },
  {
    name: 'coach-profile-new',
    login: 'maya',
    link: buildCoachLink('ben.takeda'),
    states: ['loaded'],
  },
  {
    name: 'coach-slot-picker',
    login: 'maya',
    screen: 'CoachSlotPicker',
    params: async (api) => ({ coachId: await findCoachId(api, 'renee') }),
    states: FORM_STATES,
  },
  { name: 'session-detail', login: 'maya', link: buildSessionLink('active'), states: FORM_STATES },
  { name: 'session-completed', login: 'maya', link: buildSessionLink('past'), states: ['loaded'] },
  {
    name: 'session-request',
    login: 'renee',
    link: buildSessionLink('requested'),
    states: ['loaded', 'small'],
  },
  {
    name: 'note-editor',
    login: 'renee',
    screen: 'NoteEditor',
    params: async (api) => ({ sessionId: (await findSession(api, 'past')).id }),
    states: FORM_STATES,
  },
  {
    name: 'progress',
    login: 'maya',
    screen: 'Progress',
    params: async (api) => {
      const { coach, player } = await findSession(api, 'past');
      return { coachId: coach.id, playerId: player.id };
    },
    states: FORM_STATES,
  },
  { name: 'coach-hub', login: 'renee', link: 'coach-hub' },
  {
    name: 'coach-hub-past',
    login: 'renee',
    link: 'coach-hub',
    act: buildPressAction('tab', 'Past'),
  },
  {
    name: 'coach-hub-players',
    login: 'renee',
    link: 'coach-hub',
    act: buildPressAction('tab', 'Players'),
  },
  { name: 'coach-hub-applicant', login: 'maya', link: 'coach-hub', states: ['loaded'] },
  { name: 'coach-editor', login: 'renee', screen: 'CoachEditor', states: FORM_STATES },
  { name: 'availability', login: 'renee', screen: 'Availability', states: FORM_STATES },
  {
    name: 'availability-add-hours',
    login: 'renee',
    screen: 'Availability',
    act: buildPressAction('button', 'Add hours on Monday'),
  },
];
