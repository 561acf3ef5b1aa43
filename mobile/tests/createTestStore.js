import { createStore } from '../src/store/createStore';
import { createTestServices } from './createTestServices';
import { buildUser } from './factories';
import { trackStore } from './stores';

/** Returns a store on fake services. `user` is merged into a default one; null is signed out. */
export function createTestStore({ user = {}, offline = false, responses, services, state } = {}) {
  const testServices = createTestServices({ responses, offline, overrides: services });
  const store = createStore(testServices.services, {
    session: { isRestored: true, token: user && 'test-token', user: user && buildUser(user) },
    connectivity: { hasNetwork: !offline, isServerReachable: true },
    ...state,
  });
  return { ...testServices, store: trackStore(store) };
}
