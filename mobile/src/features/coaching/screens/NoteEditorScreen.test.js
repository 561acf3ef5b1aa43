import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildProgress, buildSession, COACH_USER } from '../testFactories';
import { NoteEditorScreen } from './NoteEditorScreen';

const SAVE_ROUTE = 'PUT /api/coach-sessions/session-1/note';

async function saveNote(previousServeScores) {
  const rendered = await renderScreen(NoteEditorScreen, {
    params: { sessionId: 'session-1' },
    user: COACH_USER,
    responses: {
      'GET /api/coach-sessions/session-1': buildSession({ status: 'completed' }),
      'GET /api/coaches/coach-1/players/user-1/progress': buildProgress(previousServeScores),
      [SAVE_ROUTE]: buildSession(),
    },
  });
  await fireEvent.changeText(await screen.findByLabelText('Note'), ' Steadier toss. ');
  await fireEvent.press(screen.getByRole('button', { name: 'Save note' }));
  return rendered;
}

it('starts from the scores of the last note', async () => {
  const { fakeApi, navigation } = await saveNote([2, 4]);

  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
  expect(fakeApi.getRequests(SAVE_ROUTE)[0].body).toMatchObject({
    text: 'Steadier toss.',
    skills: { serve: 4 },
  });
});

it('requires every score in a first note', async () => {
  await saveNote([]);

  expect(await screen.findAllByText('Pick a score.')).toHaveLength(6);
});
