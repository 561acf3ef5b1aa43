import { waitFor } from '@testing-library/react-native';
import { renderWithProviders } from '../../../../tests/renderScreen';
import { buildAgendaItem } from '../testFactories';
import { ReminderListener } from './ReminderListener';

const BOOKING = buildAgendaItem({ kind: 'court', purchaseId: 'b1', title: 'Eastside Fieldhouse' });

async function scheduleReminders(items, { isMatchScheduleEnabled = true } = {}) {
  const { services } = await renderWithProviders(<ReminderListener />, {
    state: { notificationPermission: 'granted' },
    responses: {
      'GET /api/agenda/upcoming': { actionItems: [], items },
      'GET /api/notifications/toggles': [
        { category: 'match_schedule', isEnabled: isMatchScheduleEnabled },
        { category: 'booking_confirmation', isEnabled: true },
      ],
    },
  });
  await waitFor(() => expect(services.notifications.reminders).not.toEqual([]));
  return services.notifications.reminders;
}

it('schedules a reminder two hours before the start', async () => {
  expect(await scheduleReminders([buildAgendaItem()])).toMatchObject([
    {
      timestamp: Date.parse('2027-04-17T11:00:00Z'),
      body: 'Starts at 9:00 AM · Lakeside Sand Courts',
      link: 'events/event-1',
    },
  ]);
});

it('skips a category whose toggle is off', async () => {
  const items = [buildAgendaItem(), BOOKING];
  const reminders = await scheduleReminders(items, { isMatchScheduleEnabled: false });
  expect(reminders).toMatchObject([{ title: 'Eastside Fieldhouse' }]);
});

it('skips an item that is not confirmed', async () => {
  const reminders = await scheduleReminders([buildAgendaItem({ status: 'waitlisted' }), BOOKING]);
  expect(reminders).toMatchObject([{ title: 'Eastside Fieldhouse' }]);
});
