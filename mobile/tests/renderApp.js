import { act, render } from '@testing-library/react-native';
import { App } from '../App';
import { createTestServices } from './createTestServices';

/** Starts the whole app, as a cold start does, on whatever AsyncStorage holds. */
export async function renderApp({ token, responses, services: overrides } = {}) {
  const testServices = createTestServices({ responses, overrides });
  if (token) {
    await testServices.services.tokenStorage.saveToken(token);
  }
  const view = render(<App services={testServices.services} />);
  await act(async () => {});
  return { ...view, ...testServices };
}
