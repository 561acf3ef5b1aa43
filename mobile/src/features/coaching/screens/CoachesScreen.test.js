import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildCoach } from '../testFactories';
import { CoachesScreen } from './CoachesScreen';

function renderCoaches() {
  const listCoaches = ({ params }) => buildPage(params.surface === 'grass' ? [] : [buildCoach()]);
  return renderScreen(CoachesScreen, { responses: { 'GET /api/coaches': listCoaches } });
}

it('opens the profile of a coach', async () => {
  const { navigation } = await renderCoaches();

  await fireEvent.press(await screen.findByText('Renee Cole'));

  expect(navigation.navigate).toHaveBeenCalledWith('CoachProfile', { coachId: 'coach-1' });
});

it('clears filters that match no coach', async () => {
  await renderCoaches();
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Grass' }));

  await fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Renee Cole')).toBeOnTheScreen();
});
