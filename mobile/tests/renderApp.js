import { act, render } from '@testing-library/react-native';
import { useStore } from 'react-redux';
import { App } from '../App';
import { createTestServices } from './createTestServices';
import { trackStore } from './stores';

/** Starts the whole app, as a cold start does, on whatever AsyncStorage holds. */
export async function renderApp({ token, responses, services: overrides } = {}) {
  const testServices = createTestServices({ responses, overrides });
  if (token) {
    await testServices.services.tokenStorage.saveToken(token);
  }
  let store;
  function StoreReader() {
    store = useStore();
    return null;
  }
  const view = render(
    <App services={testServices.services}>
      <StoreReader />
    </App>,
  );
  await act(async () => {});
  return { ...view, ...testServices, store: trackStore(store) };
}
