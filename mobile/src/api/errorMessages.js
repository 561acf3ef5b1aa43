import { featureErrorMessages } from './featureErrorMessages';

const FALLBACK_MESSAGE = 'Something went wrong on our side. Try again.';

const MESSAGES_BY_CODE = Object.assign(
  {
    network_error: "Can't reach Cutshot. Check your connection and try again.",
    timeout: 'That took too long. Check your connection and try again.',
  },
  ...featureErrorMessages,
);

const MESSAGES_BY_STATUS = {
  401: 'Sign in again to continue.',
  403: "Your account doesn't have access to this.",
  404: "We couldn't find that. It may have been removed.",
  409: 'That just changed. Refresh and try again.',
  413: "That's too large to send.",
  422: "Something you entered isn't valid. Check it and try again.",
  429: 'Too many tries. Wait a few minutes, then try again.',
  503: "That isn't available right now. Try again in a moment.",
};

/** Returns the text shown to users for an API error: by `code`, else by HTTP `status`. */
export function getErrorMessage(error) {
  const message =
    MESSAGES_BY_CODE[error?.code] ?? MESSAGES_BY_STATUS[error?.status] ?? FALLBACK_MESSAGE;
  return typeof message === 'function' ? message(error.details ?? {}) : message;
}

export { isConnectionError } from './isConnectionError';
