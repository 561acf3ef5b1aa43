import { CourtBoardScreen } from './screens/CourtBoardScreen';
import { DrawPreviewScreen } from './screens/DrawPreviewScreen';
import { PickupMatchScreen } from './screens/PickupMatchScreen';

export default {
  screens: [
    { name: 'DrawPreview', component: DrawPreviewScreen },
    { name: 'CourtBoard', component: CourtBoardScreen },
    { name: 'PickupMatch', component: PickupMatchScreen },
  ],
};
