import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { createMigrate, createTransform, persistReducer } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import { baseApi } from '../api/baseApi';
import { connectivitySlice } from './connectivitySlice';
import { featureStoreConfigs } from './featureStoreConfigs';
import { locationSlice } from './locationSlice';
import { createOfflineCacheMiddleware, offlineCacheSlice } from './offlineCache';
import { pendingLinkSlice } from './pendingLinkSlice';
import { preferencesSlice } from './preferencesSlice';
import { createSessionMiddleware } from './sessionMiddleware';
import { sessionSlice, signedOut } from './sessionSlice';

const mergeFeatureConfigs = (key) =>
  Object.assign({}, ...featureStoreConfigs.map((config) => config[key]));

const appReducer = combineReducers({
  api: baseApi.reducer,
  connectivity: connectivitySlice.reducer,
  location: locationSlice.reducer,
  offlineCache: offlineCacheSlice.reducer,
  pendingLink: pendingLinkSlice.reducer,
  preferences: preferencesSlice.reducer,
  session: sessionSlice.reducer,
  ...mergeFeatureConfigs('reducers'),
});

function rootReducer(state, action) {
  if (signedOut.match(action)) {
    // Only the state of the device outlives a session. The session middleware resets `api`.
    const { api, connectivity, pendingLink, preferences } = state;
    return appReducer({ api, connectivity, pendingLink, preferences }, action);
  }
  return appReducer(state, action);
}

// The token belongs in encrypted storage only.
const omitToken = createTransform(({ user }) => ({ user }), null, { whitelist: ['session'] });

// When a persisted shape changes, raise `version` and add a migration under that number.
const persistConfig = {
  key: 'cutshot',
  version: 1,
  migrate: createMigrate({}),
  storage: AsyncStorage,
  throttle: 100,
  // The default of 5 s would start signed out on a slow device, then overwrite the stored state.
  timeout: 0,
  stateReconciler: autoMergeLevel2,
  transforms: [omitToken],
  whitelist: [
    'offlineCache',
    'preferences',
    'session',
    ...featureStoreConfigs.flatMap((config) => config.persistedReducers ?? []),
  ],
};

export function createStore(services, preloadedState) {
  return configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    preloadedState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole query cache on each action, which stalls debug builds.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createSessionMiddleware(services),
        createOfflineCacheMiddleware(mergeFeatureConfigs('offlineEndpoints')),
        baseApi.middleware,
      ),
  });
}
