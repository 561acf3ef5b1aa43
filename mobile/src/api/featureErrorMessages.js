import account from '../features/account/errorMessages';
import admin from '../features/admin/errorMessages';
import auth from '../features/auth/errorMessages';
import bookings from '../features/bookings/errorMessages';
import chat from '../features/chat/errorMessages';
import coaching from '../features/coaching/errorMessages';
import courts from '../features/courts/errorMessages';
import draws from '../features/draws/errorMessages';
import events from '../features/events/errorMessages';
import matches from '../features/matches/errorMessages';
import notifications from '../features/notifications/errorMessages';
import organizer from '../features/organizer/errorMessages';
import payments from '../features/payments/errorMessages';
import rankings from '../features/rankings/errorMessages';
import registrations from '../features/registrations/errorMessages';
import schedule from '../features/schedule/errorMessages';
import scoring from '../features/scoring/errorMessages';
import teams from '../features/teams/errorMessages';

export const featureErrorMessages = [
  account,
  admin,
  auth,
  bookings,
  chat,
  coaching,
  courts,
  draws,
  events,
  matches,
  notifications,
  organizer,
  payments,
  rankings,
  registrations,
  schedule,
  scoring,
  teams,
];
