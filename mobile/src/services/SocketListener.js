import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { baseApi } from '../api/baseApi';
import { selectToken } from '../store/sessionSlice';
import { useIsOffline } from './connectivity';
import { useSocket, useSocketEvent } from './socket';

const MANUAL_RECONNECT_DELAY_MS = 5000;

/** Holds the socket open for the signed-in user, and keeps the query cache current through it. */
export function SocketListener() {
  const dispatch = useDispatch();
  const socket = useSocket();
  const token = useSelector(selectToken);
  const isOffline = useIsOffline();
  const hasLostConnection = useRef(false);
  const reconnectTimeoutId = useRef(null);

  useEffect(() => {
    socket.auth = { token };
    socket.connect();
    return () => {
      socket.disconnect();
      clearTimeout(reconnectTimeoutId.current);
    };
  }, [socket, token]);

  useEffect(() => {
    // Skip the rest of the backoff delay once the server is known to be reachable.
    if (!isOffline && hasLostConnection.current && !socket.connected) {
      socket.disconnect().connect();
    }
  }, [socket, isOffline]);

  // The server keeps no events for an absent client, so every connection refetches active queries.
  const refetchActiveQueries = () => dispatch(baseApi.internalActions.onOnline());

  function handleConnectionLoss(reason) {
    if (reason === 'io client disconnect') {
      return;
    }
    hasLostConnection.current = true;
    // The client does not retry after a refused handshake or a disconnect by the server. If the
    // session was revoked, the refetch gets a 401 and signs the user out.
    if (!socket.active) {
      refetchActiveQueries();
      clearTimeout(reconnectTimeoutId.current);
      reconnectTimeoutId.current = setTimeout(() => socket.connect(), MANUAL_RECONNECT_DELAY_MS);
    }
  }

  useSocketEvent('disconnect', handleConnectionLoss);
  useSocketEvent('connect_error', handleConnectionLoss);
  useSocketEvent('connect', refetchActiveQueries);
  useSocketEvent('data:stale', ({ tags }) => dispatch(baseApi.util.invalidateTags(tags)));

  return null;
}
