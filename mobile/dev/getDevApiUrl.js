const DEFAULT_API_PORT = 8000;

export function getDevApiUrl(hostname, port = DEFAULT_API_PORT) {
  return `http://${hostname}:${port}`;
}
