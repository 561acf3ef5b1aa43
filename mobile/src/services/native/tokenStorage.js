import AsyncStorage from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';

const TOKEN_KEY = 'sessionToken';
// The iOS keychain survives an uninstall and AsyncStorage does not, so a token without this
// marker belongs to an earlier installation.
const MARKER_KEY = 'hasSessionToken';

export const tokenStorage = {
  async loadToken() {
    const hasMarker = await AsyncStorage.getItem(MARKER_KEY);
    return hasMarker ? ((await EncryptedStorage.getItem(TOKEN_KEY)) ?? null) : null;
  },
  async saveToken(token) {
    await EncryptedStorage.setItem(TOKEN_KEY, token);
    await AsyncStorage.setItem(MARKER_KEY, 'true');
  },
  async clearToken() {
    await AsyncStorage.removeItem(MARKER_KEY);
    // On iOS, `removeItem` rejects when the key is absent.
    if (await EncryptedStorage.getItem(TOKEN_KEY)) {
      await EncryptedStorage.removeItem(TOKEN_KEY);
    }
  },
};
