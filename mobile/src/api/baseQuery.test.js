import { AxiosError } from 'axios';
import { createTestStore } from '../../tests/createTestStore';
import { buildUser } from '../../tests/factories';
import { apiError, networkError } from '../../tests/fakeApi';
import { selectIsOffline } from '../store/connectivitySlice';
import { selectToken, signedIn } from '../store/sessionSlice';
import { createHttpClient } from './createHttpClient';
import { getErrorMessage } from './errorMessages';
import { api } from './generatedApi';

async function requestCurrentUser(response) {
  const testStore = createTestStore({ responses: { 'GET /api/me': response } });
  const result = await testStore.store.dispatch(api.endpoints.getCurrentUser.initiate());
  return { ...testStore, error: result.error };
}

it('sends the session token as a bearer header', async () => {
  const { fakeApi } = await requestCurrentUser(buildUser());
  expect(fakeApi.getRequests()[0].headers.Authorization).toBe('Bearer test-token');
});

it('repeats array parameters and omits empty ones', () => {
  const params = { type: ['pickup', 'league'], cursor: null };
  expect(createHttpClient('').getUri({ url: '/a', params })).toBe('/a?type=pickup&type=league');
});

it('signs out on a 401', async () => {
  const { store } = await requestCurrentUser(apiError(401, 'unauthenticated'));
  expect(selectToken(store.getState())).toBeNull();
});

it('ignores a 401 for the token of a previous session', async () => {
  const { store, fakeApi } = createTestStore();
  fakeApi.setResponse('GET /api/me', () => {
    store.dispatch(signedIn({ token: 'new-token', user: buildUser() }));
    return apiError(401, 'unauthenticated');
  });
  await store.dispatch(api.endpoints.getCurrentUser.initiate());
  expect(selectToken(store.getState())).toBe('new-token');
});

it('goes offline when the server is unreachable', async () => {
  const { store } = await requestCurrentUser(networkError());
  expect(selectIsOffline(store.getState())).toBe(true);
});

it('stays online when the server answers with an error', async () => {
  const { store } = await requestCurrentUser(apiError(503, 'mail_unavailable'));
  expect(selectIsOffline(store.getState())).toBe(false);
});

it('words a timeout for users', async () => {
  const { error } = await requestCurrentUser(() => {
    throw new AxiosError('timeout of 15000ms exceeded', AxiosError.ETIMEDOUT);
  });
  expect(getErrorMessage(error)).toMatch(/took too long/);
});

it('words an unknown error code by its status', async () => {
  const { error } = await requestCurrentUser(apiError(429, 'unlisted_code'));
  expect(getErrorMessage(error)).toMatch(/Too many tries/);
});
