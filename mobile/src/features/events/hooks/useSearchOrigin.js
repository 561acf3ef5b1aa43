import { useState } from 'react';

import { useDeviceLocation } from '../../../services/useDeviceLocation';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';

/** The center of the search: the selected city, else the device's position, else the home city. */
export function useSearchOrigin() {
  const { homeCity } = useCurrentUser();
  const { coordinates, status, requestLocation } = useDeviceLocation();
  const [selectedCity, selectCity] = useState(null);
  const city = selectedCity ?? (coordinates ? null : homeCity);

  function selectDeviceLocation() {
    selectCity(null);
    return requestLocation();
  }

  return {
    city,
    homeCity,
    coordinates: city ?? coordinates,
    locationStatus: status,
    selectCity,
    selectDeviceLocation,
  };
}
