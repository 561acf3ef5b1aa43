export default { offlineEndpoints: { listCourts: 1, getCourt: 10, listCourtEvents: 5 } };
