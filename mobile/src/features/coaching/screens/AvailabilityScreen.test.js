import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildHub, COACH_USER } from '../testFactories';
import { AvailabilityScreen } from './AvailabilityScreen';

const SAVE_ROUTE = 'PUT /api/me/coach/availability';

/** Presses the named buttons and then Save, and returns the saved windows. */
async function saveAfterPresses(buttonNames) {
  const { fakeApi, navigation } = await renderScreen(AvailabilityScreen, {
    user: COACH_USER,
    responses: { 'GET /api/me/coach': buildHub(), [SAVE_ROUTE]: {} },
  });
  for (const name of [...buttonNames, 'Save']) {
    await fireEvent.press(await screen.findByRole('button', { name }));
  }
  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
  return fakeApi.getRequests(SAVE_ROUTE)[0].body.windows;
}

it('adds hours to a day', async () => {
  const windows = await saveAfterPresses(['Add hours on Friday', 'Add these hours']);

  expect(windows).toContainEqual({ weekday: 4, startMinute: 1020, endMinute: 1200 });
});

it('removes hours', async () => {
  expect(await saveAfterPresses(['Remove Monday 4:00 PM – 6:00 PM'])).toEqual([]);
});
