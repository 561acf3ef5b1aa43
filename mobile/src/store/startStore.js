import { persistStore } from 'redux-persist';
import { sessionRestored, signedOut } from './sessionSlice';

/** Rehydrates the persisted state, then restores the session token. Returns the persistor. */
export function startStore(store, { tokenStorage, crashReporter }) {
  return persistStore(store, null, async () => {
    const token = await tokenStorage.loadToken().catch((error) => {
      crashReporter.recordError(error);
      return null;
    });
    store.dispatch(token ? sessionRestored(token) : signedOut());
  });
}
