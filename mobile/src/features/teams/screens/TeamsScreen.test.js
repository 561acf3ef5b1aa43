import { fireEvent, screen } from '@testing-library/react-native';

import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildTeam } from '../testFactories';
import { TeamsScreen } from './TeamsScreen';

const LIST = 'GET /api/teams';

it('says what to do without a team', async () => {
  await renderScreen(TeamsScreen, { responses: { [LIST]: buildPage([]) } });
  expect(await screen.findByText("You're not on a team yet")).toBeOnTheScreen();
});

it('shows the team after its invitation is accepted', async () => {
  const { fakeApi } = await renderScreen(TeamsScreen, {
    responses: {
      [LIST]: buildPage([buildTeam({ viewerStatus: 'invited', isViewerCaptain: false })]),
      'POST /api/teams/t1/acceptance': null,
    },
  });
  const acceptButton = await screen.findByRole('button', { name: /^Accept/ });
  fakeApi.setResponse(LIST, buildPage([buildTeam({ memberCount: 3, isViewerCaptain: false })]));
  fireEvent.press(acceptButton);
  expect(await screen.findByText('3 players')).toBeOnTheScreen();
});
