import account from '../features/account/storeConfig';
import bookings from '../features/bookings/storeConfig';
import chat from '../features/chat/storeConfig';
import coaching from '../features/coaching/storeConfig';
import courts from '../features/courts/storeConfig';
import events from '../features/events/storeConfig';
import matches from '../features/matches/storeConfig';
import notifications from '../features/notifications/storeConfig';
import organizer from '../features/organizer/storeConfig';
import rankings from '../features/rankings/storeConfig';
import registrations from '../features/registrations/storeConfig';
import schedule from '../features/schedule/storeConfig';
import scoring from '../features/scoring/storeConfig';
import teams from '../features/teams/storeConfig';

export const featureStoreConfigs = [
  account,
  bookings,
  chat,
  coaching,
  courts,
  events,
  matches,
  notifications,
  organizer,
  rankings,
  registrations,
  schedule,
  scoring,
  teams,
];
