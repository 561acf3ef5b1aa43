import { DiscoverScreen } from './screens/DiscoverScreen';
import { EventDetailScreen } from './screens/EventDetailScreen';

export default {
  tabs: { Discover: DiscoverScreen },
  screens: [{ name: 'EventDetail', component: EventDetailScreen, path: 'events/:eventId' }],
};
