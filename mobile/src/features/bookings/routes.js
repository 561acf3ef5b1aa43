import { CourtBookingScreen } from './screens/CourtBookingScreen';
import { SlotPickerScreen } from './screens/SlotPickerScreen';

export default {
  screens: [
    { name: 'SlotPicker', component: SlotPickerScreen, path: 'courts/:courtId/slots/:date' },
    { name: 'CourtBooking', component: CourtBookingScreen, path: 'bookings/:bookingId' },
  ],
};
