import { CourtBlockEditorScreen } from './screens/CourtBlockEditorScreen';
import { CourtDetailScreen } from './screens/CourtDetailScreen';
import { CourtDirectoryScreen } from './screens/CourtDirectoryScreen';
import { CourtEditorScreen } from './screens/CourtEditorScreen';
import { CourtsScreen } from './screens/CourtsScreen';

export default {
  tabs: { Courts: CourtsScreen },
  screens: [
    { name: 'CourtDetail', component: CourtDetailScreen, path: 'courts/:courtId' },
    { name: 'CourtDirectory', component: CourtDirectoryScreen },
    { name: 'CourtEditor', component: CourtEditorScreen },
    { name: 'CourtBlockEditor', component: CourtBlockEditorScreen },
  ],
};
