import { getErrorMessage, isConnectionError } from '../../../api/errorMessages';
import { Notice } from '../../../components';

function describeFailure(error) {
  if (error.code === 'card_declined') {
    const { lastDigits } = error.details;
    const cardName = lastDigits ? `card ending ${lastDigits}` : 'card';
    return { title: `Your ${cardName} was declined`, message: getErrorMessage(error) };
  }
  // The charge may have gone through, and a retry finishes that same attempt.
  if (isConnectionError(error) || error.status >= 500) {
    return {
      title: "We couldn't confirm your payment",
      message: "Try again. You won't be charged twice.",
    };
  }
  return { message: getErrorMessage(error) };
}

export function PaymentFailureNotice({ error }) {
  return <Notice tone="error" {...describeFailure(error)} />;
}
