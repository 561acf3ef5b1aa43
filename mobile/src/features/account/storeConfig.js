export default {
  offlineEndpoints: { getContact: 1 },
};
