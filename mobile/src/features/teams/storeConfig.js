export default {
  offlineEndpoints: { listTeams: 1, getTeam: 10 },
};
