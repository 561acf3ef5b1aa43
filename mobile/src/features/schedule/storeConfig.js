export default { offlineEndpoints: { getUpcomingAgenda: 1, listPastAgendaItems: 1 } };
