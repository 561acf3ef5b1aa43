import { discoverFiltersSlice } from './discoverFiltersSlice';

export default {
  reducers: { discoverFilters: discoverFiltersSlice.reducer },
  persistedReducers: ['discoverFilters'],
  offlineEndpoints: { listEvents: 3, getEvent: 20, listAnnouncements: 10 },
};
