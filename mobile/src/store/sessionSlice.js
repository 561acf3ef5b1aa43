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

export const selectToken = (state) => state.session.token;
export const selectCurrentUser = (state) => state.session.user;

export function selectSessionStatus({ session: { isRestored, token, user } }) {
  if (!isRestored) {
    return 'restoring';
  }
  if (!token) {
    return 'signedOut';
  }
  if (!user) {
    return 'loadingUser';
  }
  return user.isProfileComplete ? 'signedIn' : 'profileIncomplete';
}
