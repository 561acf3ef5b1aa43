import account from '../features/account/routes';
import admin from '../features/admin/routes';
import auth from '../features/auth/routes';
import bookings from '../features/bookings/routes';
import chat from '../features/chat/routes';
import coaching from '../features/coaching/routes';
import courts from '../features/courts/routes';
import draws from '../features/draws/routes';
import events from '../features/events/routes';
import matches from '../features/matches/routes';
import notifications from '../features/notifications/routes';
import organizer from '../features/organizer/routes';
import payments from '../features/payments/routes';
import rankings from '../features/rankings/routes';
import registrations from '../features/registrations/routes';
import schedule from '../features/schedule/routes';
import scoring from '../features/scoring/routes';
import teams from '../features/teams/routes';

export const featureRoutes = [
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
