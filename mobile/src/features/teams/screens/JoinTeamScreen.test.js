import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildTeam } from '../testFactories';
import { JoinTeamScreen } from './JoinTeamScreen';

const JOIN = 'POST /api/teams/join';

it('names the team of a link, and joins only on a press', async () => {
  const { fakeApi, navigation } = await renderScreen(JoinTeamScreen, {
    params: { shareCode: 'K7QM-4XPD' },
    responses: { 'GET /api/teams/preview': buildTeam({ viewerStatus: null }), [JOIN]: buildTeam() },
  });
  await screen.findByText('Block Party');
  expect(fakeApi.getRequests(JOIN)).toEqual([]);
  fireEvent.press(screen.getByRole('button', { name: 'Join team' }));
  await waitFor(() =>
    expect(navigation.replace).toHaveBeenCalledWith('TeamDetail', { teamId: 't1' }),
  );
});

it('explains an unknown code', async () => {
  await renderScreen(JoinTeamScreen, {
    responses: { [JOIN]: apiError(404, 'share_code_not_found') },
  });
  fireEvent.changeText(screen.getByLabelText('Share code'), 'aaaa');
  fireEvent.press(screen.getByRole('button', { name: 'Join team' }));
  expect(await screen.findByText(/No team has that code/)).toBeOnTheScreen();
});
