import AsyncStorage from '@react-native-async-storage/async-storage';
import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

// Neither platform API tells "never asked" from "denied" without showing the prompt.
const HAS_PROMPTED_KEY = 'hasPromptedForLocation';
const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  timeout: 10000,
  maximumAge: 300000,
  // Use GPS when the user has turned off network location.
  forceRequestLocation: true,
};

const toPermission = (isGranted) => (isGranted ? 'granted' : 'denied');

async function requestPermission() {
  await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
  const result =
    Platform.OS === 'ios'
      ? await Geolocation.requestAuthorization('whenInUse')
      : await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION);
  return toPermission(result === 'granted');
}

async function getPermission() {
  if (!(await AsyncStorage.getItem(HAS_PROMPTED_KEY))) {
    return 'undetermined';
  }
  if (Platform.OS === 'ios') {
    // Once the user has answered, this resolves with that answer and shows no prompt.
    return toPermission((await Geolocation.requestAuthorization('whenInUse')) === 'granted');
  }
  return toPermission(
    await PermissionsAndroid.check(PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION),
  );
}

/**
 * With `shouldPrompt`, Android offers to turn location on. Closing that dialog makes the app active
 * again, so a request made on activation must not show it.
 */
function getPosition({ shouldPrompt = false } = {}) {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) => reject(new Error(`geolocation failed with code=${code}: ${message}`)),
      { ...POSITION_OPTIONS, showLocationDialog: shouldPrompt },
    );
  });
}

export const geolocation = { getPermission, requestPermission, getPosition };
