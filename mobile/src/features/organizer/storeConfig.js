export default { offlineEndpoints: { listOrganizedEvents: 4 } };
