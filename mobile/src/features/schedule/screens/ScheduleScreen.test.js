import { fireEvent, screen } from '@testing-library/react-native';
import { buildPage } from '../../../../tests/factories';
import { renderScreen } from '../../../../tests/renderScreen';
import { buildAgendaItem } from '../testFactories';
import { ScheduleScreen } from './ScheduleScreen';

const OFFER = buildAgendaItem({
  purchaseId: 'r2',
  title: 'Sunset Pickup',
  status: 'offered',
  startAt: '2027-05-01T22:00:00Z',
  paymentDueAt: new Date(Date.now() + 3600000).toISOString(),
});

function renderSchedule({ actionItems = [], items = [], pastItems = [] }) {
  return renderScreen(ScheduleScreen, {
    responses: {
      'GET /api/agenda/upcoming': { actionItems, items },
      'GET /api/agenda/past': buildPage(pastItems),
    },
  });
}

it('lists what needs action first', async () => {
  await renderSchedule({ actionItems: [OFFER], items: [buildAgendaItem()] });
  const titles = await screen.findAllByText(/Sunset Pickup|Oak City Sand Open/);
  expect(titles[0]).toHaveTextContent('Sunset Pickup');
});

it('opens checkout for an offer', async () => {
  const { navigation } = await renderSchedule({ actionItems: [OFFER] });
  fireEvent.press(await screen.findByLabelText('Claim your spot'));
  expect(navigation.navigate).toHaveBeenCalledWith('Checkout', { kind: 'event', purchaseId: 'r2' });
});

it.each([
  [{ status: 'waitlisted', waitlistPosition: 2 }, '2nd on the waitlist'],
  [{ inPersonDueCents: 1500 }, 'Pay $15 in person'],
])('labels the item %j', async (overrides, expectedLabel) => {
  await renderSchedule({ items: [buildAgendaItem(overrides)] });
  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('shows the final rank of a past event', async () => {
  await renderSchedule({ pastItems: [buildAgendaItem({ status: 'finished', finalRank: 3 })] });
  fireEvent.press(screen.getByText('Past'));
  expect(await screen.findByText('Finished 3rd')).toBeOnTheScreen();
});

it('shows the empty state', async () => {
  await renderSchedule({});
  expect(await screen.findByText('Nothing coming up')).toBeOnTheScreen();
});
