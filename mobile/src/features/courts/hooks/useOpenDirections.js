import { Platform } from 'react-native';
import { useOpenUrl } from './useOpenUrl';

function buildDirectionsUrl({ lat, lng, address }) {
  const destination = lat === undefined ? encodeURIComponent(address) : `${lat},${lng}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
}

/** Returns a function that opens the device's maps app for `{lat, lng}`, or else for `{address}`. */
export function useOpenDirections() {
  const openUrl = useOpenUrl();
  return (destination) =>
    openUrl(buildDirectionsUrl(destination), "This phone doesn't have a maps app.");
}
