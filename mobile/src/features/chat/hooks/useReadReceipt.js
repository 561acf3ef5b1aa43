import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsSocketConnected, useSocket } from '../../../services/socket';

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Reports the messages up to `lastMessageId` as read, while the user can see the screen. */
export function useReadReceipt(threadId, lastMessageId) {
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const isFocused = useIsFocused();
  const isInBackground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'background',
  );

  useEffect(() => {
    if (lastMessageId && isConnected && isFocused && !isInBackground) {
      socket.emit('message:read', { threadId, lastMessageId });
    }
  }, [isConnected, isFocused, isInBackground, lastMessageId, socket, threadId]);
}
