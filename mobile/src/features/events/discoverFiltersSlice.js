import { createSlice } from '@reduxjs/toolkit';

export const DEFAULT_FILTERS = {
  radiusMiles: 25,
  type: null,
  divisions: [],
  skillLevels: [],
  dateRange: 'any',
  // Inclusive 'YYYY-MM-DD' bounds, used when dateRange is 'custom'.
  startDate: null,
  endDate: null,
};

export const discoverFiltersSlice = createSlice({
  name: 'discoverFilters',
  initialState: DEFAULT_FILTERS,
  reducers: { filtersChanged: (state, { payload }) => ({ ...state, ...payload }) },
});

export const { filtersChanged } = discoverFiltersSlice.actions;
export const selectDiscoverFilters = discoverFiltersSlice.selectSlice;
