import { AxiosError } from 'axios';

class FakeFailure {
  constructor(response) {
    this.response = response;
  }
}

/** A response value that makes the request fail with the server's error body. */
export function apiError(status, code, details = {}) {
  return new FakeFailure({ status, data: { code, message: code, details } });
}

/** A response value that makes the request fail as if the server were unreachable. */
export function networkError() {
  return new FakeFailure(undefined);
}

function matchesRoute(route, { method, path }) {
  const pattern = new RegExp(`^${route.replace(/\/:\w+/g, '/[^/]+')}$`);
  return pattern.test(`${method} ${path}`);
}

/**
 * An axios adapter that answers from `initialResponses`. A key is a route such as
 * `GET /api/events/:id`; a value is a body, a failure, or a function of the request.
 */
export function createFakeApi(initialResponses = {}) {
  const responses = { ...initialResponses };
  const requests = [];

  function findResponse(request) {
    const exactRoute = `${request.method} ${request.path}`;
    const route =
      exactRoute in responses
        ? exactRoute
        : Object.keys(responses).find((candidate) => matchesRoute(candidate, request));
    return route ? responses[route] : apiError(404, 'not_found');
  }

  async function adapter(config) {
    const request = {
      method: config.method.toUpperCase(),
      path: config.url,
      params: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    };
    // Not enumerable, so that tests can compare a request without listing its headers.
    requests.push(Object.defineProperty(request, 'headers', { value: config.headers }));

    const response = findResponse(request);
    const result = await (typeof response === 'function' ? response(request) : response);
    if (result instanceof FakeFailure) {
      throw new AxiosError('request failed', undefined, config, undefined, result.response);
    }
    return { status: 200, data: result ?? null, headers: {}, config };
  }

  return {
    adapter,
    getRequests: (route) => requests.filter((request) => !route || matchesRoute(route, request)),
    setResponse(route, response) {
      responses[route] = response;
    },
  };
}
