import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildTeam } from '../testFactories';
import { TeamDetailScreen } from './TeamDetailScreen';

const RESULT = {
  matchId: 'm1',
  eventName: 'Spring Open',
  opponentName: 'Net Gains',
  hasWon: true,
  outcome: 'played',
  sets: [{ a: 21, b: 15 }],
};
const RECORD = { wins: 2, losses: 1, titleCount: 0, events: [], recentResults: [RESULT] };

async function renderTeam(team = buildTeam(), responses = {}) {
  const result = await renderScreen(TeamDetailScreen, {
    params: { teamId: 't1' },
    user: { id: 'maya' },
    responses: { 'GET /api/teams/t1': team, 'GET /api/teams/t1/record': RECORD, ...responses },
  });
  await screen.findByText('Theo Lane');
  return result;
}

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

it('shows the win rate', async () => {
  await renderTeam();
  expect(await screen.findByText('67%')).toBeOnTheScreen();
});

it('opens a match from the results', async () => {
  const { navigation } = await renderTeam();
  await pressControl('Results', 'tab');
  await pressControl(/vs Net Gains, 21–15/);
  expect(navigation.navigate).toHaveBeenCalledWith('MatchDetail', { matchId: 'm1' });
});

it('copies the share code', async () => {
  const { services } = await renderTeam();
  await pressControl('Copy the code');
  expect(services.clipboard.copiedTexts).toEqual(['K7QM-4XPD']);
});

it('explains an unknown username under its field', async () => {
  await renderTeam(buildTeam(), {
    'POST /api/teams/t1/invitations': apiError(404, 'username_not_found'),
  });
  await pressControl('Invite by username');
  fireEvent.changeText(await screen.findByLabelText('Username'), 'nobody');
  await pressControl('Send invitation');
  expect(await screen.findByText(/Nobody has that username/)).toBeOnTheScreen();
});

it('makes a member captain', async () => {
  const route = 'PUT /api/teams/t1/members/theo';
  const { fakeApi } = await renderTeam(buildTeam(), { [route]: null });
  await pressControl('Options for Theo Lane');
  await pressControl('Make captain');
  await waitFor(() =>
    expect(fakeApi.getRequests(route)).toMatchObject([{ body: { isCaptain: true } }]),
  );
});

it('goes back after disbanding', async () => {
  const { navigation } = await renderTeam(buildTeam(), { 'DELETE /api/teams/t1': null });
  await pressControl('Team options');
  await pressControl('Disband the team');
  await pressControl('Disband');
  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
});

it('shows no management controls to another player', async () => {
  await renderTeam(buildTeam({ viewerStatus: null, isViewerCaptain: false, shareCode: null }));
  expect(screen.queryByRole('button', { name: /options|invite|copy/i })).toBeNull();
});
