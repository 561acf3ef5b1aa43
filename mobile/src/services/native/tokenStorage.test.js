import AsyncStorage from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-encrypted-storage', () => {
  const items = new Map();
  return {
    getItem: async (key) => items.get(key),
    setItem: jest.fn(async (key, value) => items.set(key, value)),
    async removeItem(key) {
      if (!items.delete(key)) {
        throw new Error('errSecItemNotFound');
      }
    },
  };
});

beforeEach(() => tokenStorage.clearToken());

it('loads the saved token', async () => {
  await tokenStorage.saveToken('secret');
  expect(await tokenStorage.loadToken()).toBe('secret');
});

it('keeps the token out of unencrypted storage', async () => {
  await tokenStorage.saveToken('secret');
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain('secret');
});

it('removes the token from the keychain when cleared', async () => {
  await tokenStorage.saveToken('secret');
  await tokenStorage.clearToken();
  expect(await EncryptedStorage.getItem('sessionToken')).toBeUndefined();
});

it('ignores a token that an earlier installation left in the keychain', async () => {
  await EncryptedStorage.setItem('sessionToken', 'old');
  expect(await tokenStorage.loadToken()).toBeNull();
});

it('rejects when the keychain refuses to write', async () => {
  EncryptedStorage.setItem.mockRejectedValueOnce(new Error('keychain is locked'));
  await expect(tokenStorage.saveToken('secret')).rejects.toThrow('keychain is locked');
});
