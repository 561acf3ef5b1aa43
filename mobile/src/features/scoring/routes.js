import { TapQueueListener } from './components/TapQueueListener';
import { ScoringScreen } from './screens/ScoringScreen';

export default {
  screens: [{ name: 'Scoring', component: ScoringScreen, path: 'matches/:matchId/scoring' }],
  listeners: [TapQueueListener],
};
