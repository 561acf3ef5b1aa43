import NetInfo from '@react-native-community/netinfo';
import { useEffect, useRef } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { baseApi } from '../api/baseApi';
import {
  networkChanged,
  selectIsOffline,
  selectIsServerReachable,
  serverReachabilityChanged,
} from '../store/connectivitySlice';
import { useServices } from './ServicesContext';

const HEALTH_PATH = '/health';
const HEALTH_CHECK_INTERVAL_MS = 3000;

const { onFocus, onFocusLost, onOffline, onOnline } = baseApi.internalActions;

/** Whether the device has no network, or the server does not answer. */
export function useIsOffline() {
  return useSelector(selectIsOffline);
}

function useNetworkListener() {
  const dispatch = useDispatch();
  const { apiUrl } = useServices().config;

  useEffect(() => {
    NetInfo.configure({
      reachabilityUrl: `${apiUrl}${HEALTH_PATH}`,
      reachabilityMethod: 'GET',
      reachabilityTest: async (response) => response.ok,
    });
    return NetInfo.addEventListener(({ isConnected }) => {
      dispatch(networkChanged(isConnected !== false));
    });
  }, [apiUrl, dispatch]);
}

/** Polls the health route from a failed request until the server answers again. */
function useHealthCheck() {
  const dispatch = useDispatch();
  const { httpClient } = useServices();
  const isServerReachable = useSelector(selectIsServerReachable);

  useEffect(() => {
    if (isServerReachable) {
      return undefined;
    }
    const intervalId = setInterval(async () => {
      const isHealthy = await httpClient.get(HEALTH_PATH).then(
        () => true,
        () => false,
      );
      if (isHealthy) {
        dispatch(serverReachabilityChanged(true));
      }
    }, HEALTH_CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isServerReachable, httpClient, dispatch]);
}

function useRefetchTriggers() {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const wasOffline = useRef(isOffline);

  useEffect(() => {
    if (isOffline !== wasOffline.current) {
      wasOffline.current = isOffline;
      dispatch(isOffline ? onOffline() : onOnline());
    }
  }, [isOffline, dispatch]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      dispatch(appState === 'active' ? onFocus() : onFocusLost());
    });
    return () => subscription.remove();
  }, [dispatch]);
}

/** Tracks connectivity, and refetches active queries on reconnect and on app focus. */
export function ConnectivityListener() {
  useNetworkListener();
  useHealthCheck();
  useRefetchTriggers();
  return null;
}
