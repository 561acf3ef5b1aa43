import account from '../features/account/errorMessages';
import admin from '../features/admin/errorMessages';
import auth from '../features/auth/errorMessages';
import bookings from '../features/bookings/errorMessages';
import chat from '../features/chat/errorMessages';
import coaching from '../features/coaching/errorMessages';
import courts from '../features/courts/errorMessages';
import matches from '../features/matches/errorMessages';
import organizer from '../features/organizer/errorMessages';
import payments from '../features/payments/errorMessages';
import registrations from '../features/registrations/errorMessages';
import teams from '../features/teams/errorMessages';

export const featureErrorMessages = [
  account,
  admin,
  auth,
  bookings,
  chat,
  coaching,
  courts,
  matches,
  organizer,
  payments,
  registrations,
  teams,
];
