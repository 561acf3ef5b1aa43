import { Linking } from 'react-native';

export const deepLinks = {
  getInitialUrl: () => Linking.getInitialURL(),

  /** Calls `listener` with each URL that opens the running app. Returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
