import { useCallback, useEffect, useRef, useSyncExternalStore } from 'react';
import { useDispatch } from 'react-redux';
import { baseApi } from '../api/baseApi';
import { useServices } from './ServicesContext';

// The cache tags that the events of each kind of room keep current.
const TAGS_BY_ROOM_KIND = { event: ['events', 'matches', 'registrations'], court: ['bookings'] };

// Socket -> (room key -> number of mounted hooks that use the room).
const roomUseCountsBySocket = new WeakMap();

function changeRoomUseCount(socket, roomKey, change) {
  const useCounts = roomUseCountsBySocket.get(socket) ?? new Map();
  const useCount = (useCounts.get(roomKey) ?? 0) + change;
  roomUseCountsBySocket.set(socket, useCounts.set(roomKey, useCount));
  return useCount;
}

export function useSocket() {
  return useServices().socket;
}

/** Calls the latest `handler` for each `eventName` that the socket receives. */
export function useSocketEvent(eventName, handler) {
  const socket = useSocket();
  const handlerRef = useRef(handler);

  useEffect(() => {
    handlerRef.current = handler;
  });

  useEffect(() => {
    const listener = (...args) => handlerRef.current(...args);
    socket.on(eventName, listener);
    return () => {
      socket.off(eventName, listener);
    };
  }, [socket, eventName]);
}

export function useIsSocketConnected() {
  const socket = useSocket();
  const subscribe = useCallback(
    (onChange) => {
      socket.on('connect', onChange).on('disconnect', onChange);
      return () => socket.off('connect', onChange).off('disconnect', onChange);
    },
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
}

/**
 * Stays in the room of one event or court while mounted. A new connection joins it again.
 * The server sends no update that predates the join, so its acknowledgement refetches the room's tags.
 */
export function useSocketRoom(kind, id) {
  const dispatch = useDispatch();
  const socket = useSocket();

  useEffect(() => {
    if (!id) {
      return undefined;
    }
    const roomKey = `${kind}:${id}`;
    const refetchRoomQueries = () => dispatch(baseApi.util.invalidateTags(TAGS_BY_ROOM_KIND[kind]));
    const joinRoom = () => socket.emit('room:join', { kind, id }, refetchRoomQueries);
    const isFirstUse = changeRoomUseCount(socket, roomKey, 1) === 1;
    socket.on('connect', joinRoom);
    if (isFirstUse && socket.connected) {
      joinRoom();
    }
    return () => {
      socket.off('connect', joinRoom);
      if (changeRoomUseCount(socket, roomKey, -1) === 0 && socket.connected) {
        socket.emit('room:leave', { kind, id });
      }
    };
  }, [dispatch, socket, kind, id]);
}
