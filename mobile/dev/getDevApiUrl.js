const DEV_API_PORT = 8000;

export function getDevApiUrl(hostname) {
  return `http://${hostname}:${DEV_API_PORT}`;
}
