import { io } from 'socket.io-client';
import { createHttpClient } from '../api/createHttpClient';

/** Adds the HTTP and Socket.IO clients for `config.apiUrl` to a set of device adapters. */
export function createServices(config, adapters) {
  return {
    ...adapters,
    config,
    httpClient: createHttpClient(config.apiUrl),
    socket: io(config.apiUrl, {
      transports: ['websocket'],
      autoConnect: false,
      reconnectionDelay: 1000,
      reconnectionDelayMax: 15000,
    }),
  };
}
