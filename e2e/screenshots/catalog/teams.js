async function findTeam(api, name) {
  const { items } = await api.get('/api/teams');
  return api.get(`/api/teams/${items.find((team) => team.name === name).id}`);
}

const blockParty = {
  login: 'maya',
  link: async (api) => `teams/${(await findTeam(api, 'Block Party')).id}`,
};

function createPressAction(role, name) {
  return (page) => page.getByRole(role, { name }).click();
}

export default [
  { name: 'teams', login: 'maya', link: 'teams' },
  {
    name: 'team-create',
    login: 'maya',
    screen: 'CreateTeam',
    act: (page) => page.getByLabel('Team name').fill('Sand Castles'),
  },
  {
    name: 'team-join',
    login: 'maya',
    link: async (api) => `join/${(await findTeam(api, 'Block Party')).shareCode}`,
    states: ['loaded', 'offline', 'small'],
  },
  { name: 'team-detail', ...blockParty },
  { name: 'team-results', ...blockParty, act: createPressAction('tab', 'Results') },
  { name: 'team-events', ...blockParty, act: createPressAction('tab', 'Events') },
  { name: 'team-qr-code', ...blockParty, act: createPressAction('button', 'Show the QR code') },
];
