import { createFakeAdapters } from '../dev/fakes';
import { createHttpClient } from '../src/api/createHttpClient';
import { createFakeApi } from './fakeApi';
import { createFakeSocket } from './fakeSocket';

const CONFIG = { apiUrl: 'https://api.example.com', hasMapKey: true };

/** Returns the app's services with a fake behind each. `overrides` replaces single services. */
export function createTestServices({ responses, overrides, offline = false } = {}) {
  const fakeApi = createFakeApi(responses);
  const httpClient = createHttpClient(CONFIG.apiUrl);
  httpClient.defaults.adapter = fakeApi.adapter;
  const services = {
    ...createFakeAdapters(CONFIG),
    config: CONFIG,
    httpClient,
    socket: createFakeSocket({ isConnected: !offline }),
    ...overrides,
  };
  return { fakeApi, services, socket: services.socket };
}
