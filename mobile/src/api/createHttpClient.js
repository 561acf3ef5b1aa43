import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15000;

export function createHttpClient(apiUrl) {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // FastAPI reads an array as a repeated parameter: `type=a&type=b`.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });
}
