import account from '../features/account/storeConfig';
import admin from '../features/admin/storeConfig';
import auth from '../features/auth/storeConfig';
import bookings from '../features/bookings/storeConfig';
import chat from '../features/chat/storeConfig';
import coaching from '../features/coaching/storeConfig';
import courts from '../features/courts/storeConfig';
import draws from '../features/draws/storeConfig';
import events from '../features/events/storeConfig';
import matches from '../features/matches/storeConfig';
import notifications from '../features/notifications/storeConfig';
import organizer from '../features/organizer/storeConfig';
import payments from '../features/payments/storeConfig';
import rankings from '../features/rankings/storeConfig';
import registrations from '../features/registrations/storeConfig';
import schedule from '../features/schedule/storeConfig';
import scoring from '../features/scoring/storeConfig';
import teams from '../features/teams/storeConfig';

export const featureStoreConfigs = [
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
