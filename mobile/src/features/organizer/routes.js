import { EventEditorScreen } from './screens/EventEditorScreen';
import { OrganizerHubScreen } from './screens/OrganizerHubScreen';

export default {
  screens: [
    { name: 'OrganizerHub', component: OrganizerHubScreen, path: 'organizer' },
    { name: 'EventEditor', component: EventEditorScreen },
  ],
};
