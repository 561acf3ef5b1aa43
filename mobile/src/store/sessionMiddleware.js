import { createListenerMiddleware } from '@reduxjs/toolkit';
import { baseApi } from '../api/baseApi';
import { signedIn, signedOut } from './sessionSlice';

/** Keeps encrypted storage and the query cache in step with the session. */
export function createSessionMiddleware({ tokenStorage, crashReporter }) {
  const { middleware, startListening } = createListenerMiddleware({
    onError: (error) => crashReporter.recordError(error),
  });
  startListening({
    actionCreator: signedIn,
    effect: ({ payload }) => tokenStorage.saveToken(payload.token),
  });
  startListening({
    actionCreator: signedOut,
    effect: (action, { dispatch }) => {
      dispatch(baseApi.util.resetApiState());
      return tokenStorage.clearToken();
    },
  });
  return middleware;
}
