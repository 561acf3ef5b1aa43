async function getLakesideId(api) {
  const { items } = await api.get('/api/courts');
  return items.find((court) => court.name === 'Lakeside Sand Courts').id;
}

async function getSlotParams(api, dayIndex) {
  const courtId = await getLakesideId(api);
  const { days } = await api.get(`/api/courts/${courtId}/availability`);
  return { courtId, date: days[dayIndex].date };
}

const DEMO_BOOKING_DAY_INDEX = 4;

async function linkToDemoBooking(api) {
  const { courtId, date } = await getSlotParams(api, DEMO_BOOKING_DAY_INDEX);
  const slots = await api.get(`/api/courts/${courtId}/slots`, { date });
  return `bookings/${slots.find((slot) => slot.ownBookingId).ownBookingId}`;
}

const slotPicker = { login: 'maya', screen: 'SlotPicker', params: (api) => getSlotParams(api, 1) };

export default [
  { name: 'slot-picker', ...slotPicker },
  {
    name: 'slot-picker-selected',
    ...slotPicker,
    states: ['loaded', 'small'],
    act: async (page) => {
      await page.getByRole('checkbox', { name: /^2:00 PM/ }).click();
      await page.getByRole('checkbox', { name: /^3:00 PM/ }).click();
    },
  },
  { name: 'court-booking', login: 'maya', link: linkToDemoBooking },
];
