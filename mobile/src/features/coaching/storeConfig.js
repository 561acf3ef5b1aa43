export default {
  offlineEndpoints: {
    listCoaches: 2,
    getCoach: 10,
    getCoachSession: 10,
    listCoachSessions: 10,
    getProgress: 5,
    listProgressNotes: 5,
  },
};
