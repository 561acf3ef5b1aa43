import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../../../../tests/renderScreen';
import { buildTeam } from '../testFactories';
import { CreateTeamScreen } from './CreateTeamScreen';

function submitName(name) {
  fireEvent.changeText(screen.getByLabelText('Team name'), name);
  fireEvent.press(screen.getByRole('button', { name: 'Create team' }));
}

it('opens the new team', async () => {
  const { navigation } = await renderScreen(CreateTeamScreen, {
    responses: { 'POST /api/teams': buildTeam() },
  });
  submitName('Block Party');
  await waitFor(() =>
    expect(navigation.replace).toHaveBeenCalledWith('TeamDetail', { teamId: 't1' }),
  );
});

it('refuses a blank name', async () => {
  await renderScreen(CreateTeamScreen);
  submitName('   ');
  expect(await screen.findByText('Give your team a name.')).toBeOnTheScreen();
});
