export default {
  offlineEndpoints: { getViewerRegistration: 20, listEntries: 10 },
};
