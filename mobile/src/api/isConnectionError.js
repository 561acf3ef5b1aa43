/** Whether the request failed without an answer from the server. */
export function isConnectionError(error) {
  return error?.code === 'network_error' || error?.code === 'timeout';
}
