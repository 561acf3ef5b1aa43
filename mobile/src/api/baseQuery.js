import { AxiosError, isAxiosError } from 'axios';
import { selectIsOffline, serverReachabilityChanged } from '../store/connectivitySlice';
import { selectToken, signedOut } from '../store/sessionSlice';
import { isConnectionError } from './isConnectionError';

// While offline, a read fails early so that its stored result is shown without a long wait.
const OFFLINE_READ_TIMEOUT_MS = 3000;

function toApiError({ response, code, message }) {
  if (!response) {
    const isTimeout = code === AxiosError.ETIMEDOUT;
    return { status: null, code: isTimeout ? 'timeout' : 'network_error', message };
  }
  // A proxy answers with an HTML page, which has no error code.
  if (!response.data?.code) {
    const isGatewayError = [502, 503, 504].includes(response.status);
    return {
      status: response.status,
      code: isGatewayError ? 'network_error' : 'unexpected_response',
      message,
    };
  }
  return { status: response.status, ...response.data };
}

/** Sends an RTK Query request through the axios instance in the thunk's `extra` argument. */
export async function baseQuery(
  { url, method, params, body, headers },
  { dispatch, getState, signal, extra, type },
) {
  const token = selectToken(getState());
  const isOfflineRead = type === 'query' && selectIsOffline(getState());
  try {
    const response = await extra.httpClient.request({
      url,
      method,
      params,
      signal,
      data: body,
      timeout: isOfflineRead ? OFFLINE_READ_TIMEOUT_MS : undefined,
      headers: {
        ...headers,
        ...(token && { Authorization: `Bearer ${token}` }),
        // On React Native, axios would otherwise send FormData as URL-encoded.
        ...(body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
      },
    });
    dispatch(serverReachabilityChanged(true));
    return { data: response.status === 204 ? null : response.data };
  } catch (thrownError) {
    if (!isAxiosError(thrownError)) {
      throw thrownError;
    }
    const error = toApiError(thrownError);
    if (!signal.aborted) {
      dispatch(serverReachabilityChanged(!isConnectionError(error)));
    }
    // A late 401 for a previous token must not end the current session.
    if (error.status === 401 && token && token === selectToken(getState())) {
      dispatch(signedOut());
    }
    return { error };
  }
}
