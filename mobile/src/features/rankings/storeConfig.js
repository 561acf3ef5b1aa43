export default {
  offlineEndpoints: { getLeaderboard: 3, getPlayerRatings: 3, listRatingHistory: 4 },
};
