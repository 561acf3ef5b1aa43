import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage, buildUser } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { AdminReviewScreen } from './AdminReviewScreen';

const DECIDE = 'POST /api/admin/reviews/organizers/item-1/decision';
const ITEM = {
  id: 'item-1',
  user: buildUser({ displayName: 'Dana Fields' }),
  text: 'I run a league.',
  createdAt: '2027-03-01T15:00:00Z',
};

function renderReview() {
  let pendingItems = [ITEM];
  return renderScreen(AdminReviewScreen, {
    user: { roles: ['player', 'admin'] },
    responses: {
      'GET /api/admin/reviews': () => ({ organizers: pendingItems.length, corrections: 1 }),
      'GET /api/admin/reviews/organizers': () => buildPage(pendingItems),
      'GET /api/admin/reviews/corrections': buildPage([
        { ...ITEM, courtId: 'court-1', courtName: 'Millpond Park' },
      ]),
      [DECIDE]: () => {
        pendingItems = [];
      },
    },
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('removes an approved request from its queue', async () => {
  await renderReview();
  await pressButton('Approve');
  await pressButton('Approve and notify');
  expect(await screen.findByText('No organizer requests')).toBeOnTheScreen();
});

it('asks for a reason before declining', async () => {
  const { fakeApi } = await renderReview();
  await pressButton('Decline');
  await pressButton('Decline and notify');
  expect(await screen.findByText('Give a reason.')).toBeOnTheScreen();
  expect(fakeApi.getRequests(DECIDE)).toEqual([]);
});

it('sends the reason with the decision', async () => {
  const { fakeApi } = await renderReview();
  await pressButton('Decline');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Name the league.');
  await pressButton('Decline and notify');
  await screen.findByText('Decision sent.');
  expect(fakeApi.getRequests(DECIDE)[0].body).toEqual({
    isApproved: false,
    reason: 'Name the league.',
  });
});

it('opens the court of a suggested correction', async () => {
  const { navigation } = await renderReview();
  fireEvent.press(await screen.findByText('Courts · 1'));
  await pressButton(/Millpond Park/);
  expect(navigation.navigate).toHaveBeenCalledWith('CourtEditor', { courtId: 'court-1' });
});
