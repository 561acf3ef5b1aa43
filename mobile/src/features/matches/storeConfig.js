export default {
  offlineEndpoints: { getDraw: 5, getMatch: 10, getUpNext: 1 },
};
