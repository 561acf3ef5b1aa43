import { act } from '@testing-library/react-native';

/** The part of a Socket.IO client that the app uses, plus controls for tests. */
export function createFakeSocket({ isConnected = true } = {}) {
  const listenersByEvent = {};
  const acknowledgers = {};
  const emitted = [];

  function notifyListeners(eventName, payload) {
    (listenersByEvent[eventName] ?? []).forEach((listener) => listener(payload));
  }

  function setConnected(connected, reason) {
    if (socket.connected !== connected) {
      socket.connected = connected;
      notifyListeners(connected ? 'connect' : 'disconnect', reason);
    }
    return socket;
  }

  const socket = {
    connected: isConnected,
    active: true,
    on(eventName, listener) {
      listenersByEvent[eventName] = [...(listenersByEvent[eventName] ?? []), listener];
      return socket;
    },
    off(eventName, listener) {
      listenersByEvent[eventName] = listenersByEvent[eventName]?.filter(
        (item) => item !== listener,
      );
      return socket;
    },
    emit(eventName, payload, onAcknowledged) {
      emitted.push({ eventName, payload, onAcknowledged });
      return socket;
    },
    async emitWithAck(eventName, payload) {
      socket.emit(eventName, payload);
      if (!socket.connected || !acknowledgers[eventName]) {
        throw new Error('operation has timed out');
      }
      return acknowledgers[eventName](payload);
    },
    timeout: () => socket,
    connect: () => setConnected(true),
    disconnect: (reason = 'io client disconnect') => setConnected(false, reason),

    receive: (eventName, payload) => act(async () => notifyListeners(eventName, payload)),
    getEmitted: (eventName) =>
      emitted.filter((item) => item.eventName === eventName).map((item) => item.payload),
    /** Calls the acknowledgement callback of the latest `emit` of `eventName`. */
    acknowledgeLatest: (eventName) =>
      act(async () => emitted.findLast((item) => item.eventName === eventName).onAcknowledged({})),
    setAcknowledgement(eventName, acknowledge) {
      acknowledgers[eventName] = acknowledge;
    },
  };
  return socket;
}
