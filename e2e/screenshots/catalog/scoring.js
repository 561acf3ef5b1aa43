import { findDemoEvent } from '../../support/events.js';

const getScoringLink = (status) => async (api) => {
  const event = await findDemoEvent(api, 'Oak City Sand Open');
  const { matches } = await api.get(`/api/events/${event.id}/draw`);
  return `matches/${matches.find((match) => match.status === status).id}/scoring`;
};

export default [
  { name: 'scoring-points', login: 'omar', link: getScoringLink('live') },
  {
    name: 'scoring-sets',
    login: 'omar',
    link: getScoringLink('live'),
    act: (page) => page.getByRole('radio', { name: 'Enter sets' }).click(),
  },
  {
    name: 'scoring-outcome',
    login: 'omar',
    link: getScoringLink('scheduled'),
    act: (page) => page.getByRole('button', { name: 'No-show, forfeit or injury' }).click(),
    states: ['loaded', 'small'],
  },
  {
    name: 'scoring-correction',
    login: 'omar',
    link: getScoringLink('final'),
    states: ['loaded', 'small'],
  },
];
