async function findLiveEventMatch(api, status) {
  const { items: events } = await api.get('/api/me/organized-events', { phase: 'live' });
  const draws = await Promise.all(events.map(({ id }) => api.get(`/api/events/${id}/draw`)));
  return draws.flatMap((draw) => draw.matches).find((match) => match.status === status);
}

const getScoringLink = (status) => async (api) =>
  `matches/${(await findLiveEventMatch(api, status)).id}/scoring`;

export default [
  { name: 'scoring-points', login: 'omar', link: getScoringLink('live') },
  {
    name: 'scoring-sets',
    login: 'omar',
    link: getScoringLink('live'),
    act: (page) => page.getByRole('radio', { name: 'Enter sets' }).click(),
  },
  { name: 'scoring-correction', login: 'omar', link: getScoringLink('final'), states: ['loaded', 'small'] },
];
