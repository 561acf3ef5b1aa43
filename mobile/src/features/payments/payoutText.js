import { formatExactMoney } from './paymentText';

export const STATEMENT_STATUSES = {
  collecting: { label: 'Collecting', tone: 'neutral' },
  awaiting_onboarding: { label: 'Needs setup', tone: 'warning' },
  sending: { label: 'Sending', tone: 'info' },
  sent: { label: 'Sent', tone: 'success' },
  refunded: { label: 'All refunded', tone: 'neutral' },
};

function describeTiming({ kind, status }, onboardingStatus) {
  if (onboardingStatus !== 'complete') {
    return 'Set up payouts to receive it.';
  }
  return status === 'collecting'
    ? `Sent when the ${kind === 'event' ? 'event' : 'session'} ends.`
    : "It's on its way.";
}

/** Returns the `{amountCents, description}` of the next payout in a payout overview. */
export function describeNextPayout(overview) {
  const { nextStatement, onboardingStatus, outstandingDeductionCents } = overview;
  if (!nextStatement) {
    return { amountCents: 0, description: 'What players pay in the app adds up here.' };
  }
  const total = formatExactMoney(nextStatement.collectedCents - nextStatement.refundedCents);
  const hasDeduction = outstandingDeductionCents + nextStatement.deductionCents > 0;
  const deductions = hasDeduction ? 'the 5% fee and earlier refunds' : 'the 5% fee';
  return {
    amountCents: Math.max(nextStatement.netCents - outstandingDeductionCents, 0),
    description: `${total} collected, less ${deductions}. ${describeTiming(nextStatement, onboardingStatus)}`,
  };
}
