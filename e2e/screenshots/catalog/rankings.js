const RANKINGS_TAB = { screen: 'Tabs', params: { screen: 'Rankings' } };

export default [
  { name: 'rankings', login: 'maya', ...RANKINGS_TAB },
  { name: 'rankings-unranked', login: 'alex', ...RANKINGS_TAB, states: ['loaded'] },
  {
    name: 'player-rating',
    login: 'maya',
    screen: 'PlayerRating',
    params: async (api) => ({ userId: (await api.get('/api/me')).id }),
  },
];
