import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: { isRestored: false, token: null, user: null },
  reducers: {
    sessionRestored(state, { payload: token }) {
      state.isRestored = true;
      state.token = token;
    },
    signedIn: (state, { payload: { token, user } }) => ({ isRestored: true, token, user }),
    signedOut: () => ({ isRestored: true, token: null, user: null }),
    currentUserLoaded(state, { payload: user }) {
      state.user = user;
    },
  },
});

export const { sessionRestored, signedIn, signedOut, currentUserLoaded } = sessionSlice.actions;

export const selectIsSessionRestored = state => state.session.isRestored;
export const selectToken = state => state.session.token;
export const selectCurrentUser = state => state.session.user;
