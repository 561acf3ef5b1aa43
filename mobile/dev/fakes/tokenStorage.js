import AsyncStorage from '@react-native-async-storage/async-storage';

const TOKEN_KEY = 'fakeSessionToken';

/** Unencrypted, and persistent so that reloading the preview is a cold start. */
export const fakeTokenStorage = {
  loadToken: () => AsyncStorage.getItem(TOKEN_KEY),
  saveToken: (token) => AsyncStorage.setItem(TOKEN_KEY, token),
  clearToken: () => AsyncStorage.removeItem(TOKEN_KEY),
};
