import { useCallback, useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { locateDevice, selectLocation } from '../store/locationSlice';

/**
 * Returns the rounded device position. Only `requestLocation` shows the permission prompt.
 * `status` is checking, undetermined, locating, granted, denied or unavailable.
 */
export function useDeviceLocation() {
  const dispatch = useDispatch();
  const { status, coordinates } = useSelector(selectLocation);

  useEffect(() => {
    dispatch(locateDevice({ shouldPrompt: false }));
    // The user may have moved, or changed the permission in the system settings.
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        dispatch(locateDevice({ shouldPrompt: false }));
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  const requestLocation = useCallback(
    () => dispatch(locateDevice({ shouldPrompt: true })),
    [dispatch],
  );

  return { status, coordinates, requestLocation };
}
