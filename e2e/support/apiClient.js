/** Wraps a Playwright request context. Methods return parsed JSON and throw on an error status. */
export function createApiClient(request, token) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};

  async function sendRequest(method, path, options) {
    const response = await request.fetch(path, { method, headers, ...options });
    const body = await response.text();
    if (!response.ok()) {
      throw new Error(`${method} ${path} returned status ${response.status()}: ${body}`);
    }
    return body ? JSON.parse(body) : null;
  }

  return {
    get: (path, params) => sendRequest('GET', path, { params }),
    post: (path, data) => sendRequest('POST', path, { data }),
    put: (path, data) => sendRequest('PUT', path, { data }),
    patch: (path, data) => sendRequest('PATCH', path, { data }),
    delete: (path, data) => sendRequest('DELETE', path, { data }),
  };
}
