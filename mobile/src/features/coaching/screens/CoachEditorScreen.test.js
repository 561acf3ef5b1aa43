import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildHub, COACH_USER } from '../testFactories';
import { CoachEditorScreen } from './CoachEditorScreen';

const SAVE_ROUTE = 'PUT /api/me/coach';

async function saveField(label, text, { isAvailable = true } = {}) {
  const rendered = await renderScreen(CoachEditorScreen, {
    user: COACH_USER,
    responses: {
      'GET /api/me/coach': buildHub(),
      'GET /api/payments/availability': { isAvailable },
      [SAVE_ROUTE]: {},
    },
  });
  await fireEvent.changeText(await screen.findByLabelText(label), text);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  return rendered;
}

it('saves a typed price in cents', async () => {
  const { fakeApi, navigation } = await saveField('Price per hour', ' $62.50 ');

  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
  expect(fakeApi.getRequests(SAVE_ROUTE)[0].body.pricePerHourCents).toBe(6250);
});

it('takes payment in person when the server has no processor', async () => {
  const { fakeApi, navigation } = await saveField('Bio', 'More reps.', { isAvailable: false });

  await waitFor(() => expect(navigation.goBack).toHaveBeenCalled());
  expect(fakeApi.getRequests(SAVE_ROUTE)[0].body.paymentMode).toBe('in_person');
});

it('asks before a changed certification unlists the coach', async () => {
  const { fakeApi } = await saveField('Certification', 'Beach level 3');

  expect(await screen.findByText('Change your certification?')).toBeOnTheScreen();
  expect(fakeApi.getRequests(SAVE_ROUTE)).toEqual([]);
});
