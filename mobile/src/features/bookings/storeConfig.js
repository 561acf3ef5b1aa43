export default { offlineEndpoints: { getBooking: 10 } };
