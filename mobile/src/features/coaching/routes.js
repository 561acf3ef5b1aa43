import { AvailabilityScreen } from './screens/AvailabilityScreen';
import { CoachEditorScreen } from './screens/CoachEditorScreen';
import { CoachesScreen } from './screens/CoachesScreen';
import { CoachHubScreen } from './screens/CoachHubScreen';
import { CoachProfileScreen } from './screens/CoachProfileScreen';
import { CoachSlotPickerScreen } from './screens/CoachSlotPickerScreen';
import { NoteEditorScreen } from './screens/NoteEditorScreen';
import { ProgressScreen } from './screens/ProgressScreen';
import { SessionDetailScreen } from './screens/SessionDetailScreen';

export default {
  tabs: { Coaches: CoachesScreen },
  screens: [
    { name: 'CoachProfile', component: CoachProfileScreen, path: 'coaches/:coachId' },
    { name: 'CoachSlotPicker', component: CoachSlotPickerScreen },
    { name: 'SessionDetail', component: SessionDetailScreen, path: 'sessions/:sessionId' },
    { name: 'NoteEditor', component: NoteEditorScreen },
    { name: 'Progress', component: ProgressScreen },
    { name: 'CoachHub', component: CoachHubScreen, path: 'coach-hub' },
    { name: 'CoachEditor', component: CoachEditorScreen },
    { name: 'Availability', component: AvailabilityScreen },
  ],
};
