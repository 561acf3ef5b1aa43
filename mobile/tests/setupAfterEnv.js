import { cleanup, configure } from '@testing-library/react-native';
import { disposeStores } from './stores';

// The first render of a file loads most of React Native, which takes seconds on a busy CI machine.
jest.setTimeout(60000);
configure({ asyncUtilTimeout: 10000 });

afterEach(() => {
  cleanup();
  disposeStores();
});
