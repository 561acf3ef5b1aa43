import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { createTestStore } from '../../tests/createTestStore';
import { buildPage, buildUser } from '../../tests/factories';
import { apiError, networkError } from '../../tests/fakeApi';
import { api } from '../api/generatedApi';
import { selectSessionStatus, signedIn, signedOut } from './sessionSlice';
import { startStore } from './startStore';

jest.mock('./featureStoreConfigs', () => ({
  featureStoreConfigs: [{ offlineEndpoints: { getEvent: 2, listEvents: 1 } }],
}));

const ONLINE_RESPONSES = {
  'GET /api/events': buildPage([{ name: 'Spring Open' }]),
  'GET /api/events/:id': { name: 'Spring Open' },
  'GET /api/cities': [{ name: 'Boone' }],
};
const OFFLINE_RESPONSES = {
  'GET /api/events': networkError(),
  'GET /api/events/:id': networkError(),
};

async function startApp(responses) {
  const session = { isRestored: false, token: null, user: null };
  const { store, services } = createTestStore({ responses, state: { session } });
  const persistor = startStore(store, services);
  await waitFor(() => expect(store.getState().session.isRestored).toBe(true));
  return {
    store,
    async readQuery(endpointName, args) {
      await store.dispatch(api.endpoints[endpointName].initiate(args));
      return api.endpoints[endpointName].select(args)(store.getState()).data;
    },
    async readStoredValue() {
      await persistor.flush();
      return AsyncStorage.getItem('persist:cutshot');
    },
  };
}

async function startSignedInApp(responses = ONLINE_RESPONSES) {
  const app = await startApp(responses);
  app.store.dispatch(signedIn({ token: 'secret-token', user: buildUser({ homeCity: null }) }));
  return app;
}

async function restartApp(app, responses = OFFLINE_RESPONSES) {
  await app.readStoredValue();
  return startApp(responses);
}

function renameEvent({ store }, name) {
  store.dispatch(api.util.updateQueryData('getEvent', { eventId: '1' }, () => ({ name })));
}

beforeEach(() => AsyncStorage.clear());

it('stays signed in on an offline cold start', async () => {
  const app = await restartApp(await startSignedInApp());
  expect(selectSessionStatus(app.store.getState())).toBe('signedIn');
});

it('serves a stored list offline, from any position', async () => {
  const app = await startSignedInApp();
  await app.readQuery('listEvents', { lat: 35.78, lng: -78.64, radiusMiles: 25 });
  const offlineApp = await restartApp(app);
  const page = await offlineApp.readQuery('listEvents', { lat: 36, lng: -79, radiusMiles: 25 });
  expect(page.items).toEqual([{ name: 'Spring Open' }]);
});

it('stores no coordinates and no token', async () => {
  const app = await startSignedInApp();
  await app.readQuery('listEvents', { lat: 35.78, lng: -78.64 });
  const storedValue = await app.readStoredValue();
  expect(storedValue).toContain('Spring Open');
  expect(storedValue).not.toMatch(/35\.78|78\.64|secret-token/);
});

it('stores nothing from an endpoint that is not listed', async () => {
  const app = await startSignedInApp();
  await app.readQuery('searchCities', { query: '' });
  expect(await app.readStoredValue()).not.toContain('Boone');
});

it('drops the oldest result beyond the limit', async () => {
  const app = await startSignedInApp();
  for (const eventId of ['1', '2', '3']) {
    await app.readQuery('getEvent', { eventId });
  }
  const offlineApp = await restartApp(app);
  expect(await offlineApp.readQuery('getEvent', { eventId: '1' })).toBeUndefined();
  expect(await offlineApp.readQuery('getEvent', { eventId: '3' })).toBeDefined();
});

it('drops the oldest result beyond the total size', async () => {
  const app = await startSignedInApp({ 'GET /api/events/:id': { name: 'x'.repeat(600000) } });
  await app.readQuery('getEvent', { eventId: '1' });
  await app.readQuery('getEvent', { eventId: '2' });
  expect((await app.readStoredValue()).length).toBeLessThan(700000);
});

it('does not hide an error that the server sent', async () => {
  const app = await startSignedInApp();
  await app.readQuery('getEvent', { eventId: '1' });
  const nextApp = await restartApp(app, { 'GET /api/events/1': apiError(404, 'not_found') });
  expect(await nextApp.readQuery('getEvent', { eventId: '1' })).toBeUndefined();
});

it('does not write to storage for each live patch', async () => {
  const app = await startSignedInApp();
  await app.readQuery('getEvent', { eventId: '1' });
  renameEvent(app, 'Renamed');
  expect(await app.readStoredValue()).not.toContain('Renamed');
});

it('writes the latest patch when the app leaves the foreground', async () => {
  const app = await startSignedInApp();
  await app.readQuery('getEvent', { eventId: '1' });
  renameEvent(app, 'Renamed');
  app.store.dispatch(api.internalActions.onFocusLost());
  expect(await app.readStoredValue()).toContain('Renamed');
});

it('keeps nothing of the user after sign-out', async () => {
  const app = await startSignedInApp();
  await app.readQuery('getEvent', { eventId: '1' });
  renameEvent(app, 'Renamed');
  app.store.dispatch(signedOut());
  app.store.dispatch(api.internalActions.onFocusLost());
  const storedValue = await app.readStoredValue();
  expect(storedValue + JSON.stringify(app.store.getState())).not.toMatch(
    /Spring|Renamed|Maya|secret/,
  );
});
