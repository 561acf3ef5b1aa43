import { PlayerRatingScreen } from './screens/PlayerRatingScreen';
import { RankingsScreen } from './screens/RankingsScreen';

export default {
  tabs: { Rankings: RankingsScreen },
  screens: [{ name: 'PlayerRating', component: PlayerRatingScreen }],
};
