import { screen } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildProgress } from '../testFactories';
import { ProgressScreen } from './ProgressScreen';

function renderProgress(serveScores) {
  const progress = buildProgress(serveScores);
  return renderScreen(ProgressScreen, {
    params: { coachId: 'coach-1', playerId: 'user-1' },
    responses: {
      'GET /api/coaches/coach-1/players/user-1/progress': progress,
      'GET /api/coaches/coach-1/players/user-1/notes': buildPage(progress.recentNotes),
    },
  });
}

it('shows each skill over time', async () => {
  await renderProgress([3, 4, 2]);

  expect(
    await screen.findByLabelText('Serve: 2 out of 5, down 1. By session: 3, 4, 2'),
  ).toBeOnTheScreen();
});

it('offers a booking when there is no note', async () => {
  await renderProgress([]);

  expect(await screen.findByRole('button', { name: 'Pick a time' })).toBeOnTheScreen();
});
