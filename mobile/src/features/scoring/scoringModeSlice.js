import { createSlice } from '@reduxjs/toolkit';

// An organizer who types in finished matches stays in 'sets' from one match to the next.
export const scoringModeSlice = createSlice({
  name: 'scoringMode',
  initialState: { mode: 'points' },
  reducers: {
    scoringModeSelected(state, { payload: mode }) {
      state.mode = mode;
    },
  },
  selectors: { selectScoringMode: (state) => state.mode },
});

export const { scoringModeSelected } = scoringModeSlice.actions;
export const { selectScoringMode } = scoringModeSlice.selectors;
