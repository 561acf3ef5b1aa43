import { createSlice } from '@reduxjs/toolkit';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { theme: 'system' },
  reducers: {
    themeChanged(state, { payload: theme }) {
      state.theme = theme;
    },
  },
});

export const { themeChanged } = preferencesSlice.actions;

export const selectThemePreference = (state) => state.preferences.theme;
