import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import { geolocation } from './geolocation';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

beforeEach(() => AsyncStorage.clear());

it('shows no prompt when only reading the permission', async () => {
  expect(await geolocation.getPermission()).toBe('undetermined');
  expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
});

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['disabled', 'denied'],
])('maps the iOS answer %s to %s', async (answer, expected) => {
  Geolocation.requestAuthorization.mockResolvedValue(answer);
  expect(await geolocation.requestPermission()).toBe(expected);
  expect(await geolocation.getPermission()).toBe(expected);
});

it.each([
  ['granted', 'granted'],
  ['never_ask_again', 'denied'],
])('maps the Android answer %s to %s', async (answer, expected) => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(answer === 'granted');
  expect(await geolocation.requestPermission()).toBe(expected);
  expect(await geolocation.getPermission()).toBe(expected);
  platform.restore();
});

it('resolves with the position', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) =>
    onSuccess({ coords: { latitude: 35.7, longitude: -78.6 } }),
  );
  expect(await geolocation.getPosition()).toEqual({ lat: 35.7, lng: -78.6 });
});

it('rejects when the position times out', async () => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
    onError({ code: 3, message: 'timed out' }),
  );
  await expect(geolocation.getPosition()).rejects.toThrow('code=3');
});

it.each([true, false])('sets showLocationDialog to shouldPrompt=%s', async (shouldPrompt) => {
  Geolocation.getCurrentPosition.mockImplementation((onSuccess) => onSuccess({ coords: {} }));
  await geolocation.getPosition({ shouldPrompt });
  const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
  expect(options.showLocationDialog).toBe(shouldPrompt);
});
