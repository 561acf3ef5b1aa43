export default [
  { name: 'rankings', login: 'maya' },
  { name: 'rankings-unranked', login: 'alex', states: ['loaded'] },
  {
    name: 'player-rating',
    login: 'maya',
    screen: 'PlayerRating',
    params: async (api) => ({ userId: (await api.get('/api/me')).id }),
  },
];
