import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiError } from '../../../../tests/fakeApi';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildCoach, buildSession, SESSION_START } from '../testFactories';
import { CoachSlotPickerScreen } from './CoachSlotPickerScreen';

const SLOTS = {
  timeZone: 'America/New_York',
  amountCents: 5500,
  days: [{ date: '2031-03-07', isOpen: true, startTimes: [SESSION_START] }],
};

async function bookFirstSlot({ isTrial = false, response }) {
  const rendered = await renderScreen(CoachSlotPickerScreen, {
    params: { coachId: 'coach-1', isTrial },
    responses: {
      'GET /api/coaches/coach-1': buildCoach(),
      'GET /api/coaches/coach-1/slots': SLOTS,
      'POST /api/coach-sessions': response,
    },
  });
  await fireEvent.press(await screen.findByRole('checkbox', { name: '10:00 AM' }));
  await fireEvent.press(screen.getByRole('button', { name: isTrial ? 'Book trial' : 'Continue' }));
  return rendered;
}

it('sends a paid session to Checkout', async () => {
  const response = buildSession({ status: 'pending_payment' });

  const { navigation } = await bookFirstSlot({ response });

  await waitFor(() =>
    expect(navigation.replace).toHaveBeenCalledWith('Checkout', {
      kind: 'coaching',
      purchaseId: 'session-1',
    }),
  );
});

it('books a trial without Checkout', async () => {
  const response = buildSession({ status: 'requested' });

  const { navigation, fakeApi } = await bookFirstSlot({ isTrial: true, response });

  await waitFor(() =>
    expect(navigation.replace).toHaveBeenCalledWith('SessionDetail', { sessionId: 'session-1' }),
  );
  expect(fakeApi.getRequests('POST /api/coach-sessions')[0].body.durationMinutes).toBe(30);
});

it('says when the time was just taken', async () => {
  await bookFirstSlot({ response: apiError(409, 'slot_taken') });

  expect(await screen.findByText(/That time was just taken/)).toBeOnTheScreen();
});
