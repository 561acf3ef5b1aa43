import { MatchDetailScreen } from './screens/MatchDetailScreen';

export default {
  screens: [{ name: 'MatchDetail', component: MatchDetailScreen, path: 'matches/:matchId' }],
};
