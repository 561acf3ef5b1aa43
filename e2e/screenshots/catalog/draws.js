import { findDemoEvent } from '../../support/events.js';

function openEventScreen(screen, eventName) {
  const params = async (api) => ({ eventId: (await findDemoEvent(api, eventName)).id });
  return { login: 'omar', screen, params };
}

function pressControl(role, name) {
  return (page) => page.getByRole(role, { name }).first().click();
}

export default [
  { name: 'draw-seeds', ...openEventScreen('DrawPreview', 'Lakeside Doubles') },
  {
    name: 'draw-pools',
    ...openEventScreen('DrawPreview', 'Lakeside Doubles'),
    act: pressControl('tab', 'Pools'),
  },
  {
    name: 'draw-bracket',
    ...openEventScreen('DrawPreview', 'Queen of the Beach'),
    act: pressControl('tab', 'Bracket'),
  },
  { name: 'court-board', ...openEventScreen('CourtBoard', 'Oak City Sand Open') },
  {
    name: 'court-board-move',
    ...openEventScreen('CourtBoard', 'Oak City Sand Open'),
    act: pressControl('button', /^Move /),
  },
  {
    name: 'court-board-results',
    ...openEventScreen('CourtBoard', 'Oak City Sand Open'),
    act: pressControl('radio', 'Results'),
  },
  { name: 'court-board-league', ...openEventScreen('CourtBoard', 'Weeknight Sand League') },
  { name: 'pickup-match', ...openEventScreen('PickupMatch', 'Night Lights Sixes') },
];
