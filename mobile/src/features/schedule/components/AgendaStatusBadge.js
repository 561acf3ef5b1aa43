import { Badge, Countdown, LiveBadge } from '../../../components';
import { formatMoney } from '../../../utils/money';
import { formatOrdinal } from '../../../utils/text';
import { PURCHASE_KINDS } from '../../payments/purchaseKinds';

function describeStatus({ status, waitlistPosition, inPersonDueCents, finalRank }) {
  switch (status) {
    case 'answer_due':
      return { tone: 'warning', label: 'New request' };
    case 'awaiting_teammate_payment':
      return { tone: 'warning', label: 'Waiting for your captain to pay' };
    case 'awaiting_coach':
      return { tone: 'info', label: 'Waiting for the coach' };
    case 'waitlisted':
      return {
        tone: 'info',
        label: waitlistPosition ? `${formatOrdinal(waitlistPosition)} on the waitlist` : 'Waitlist',
      };
    case 'confirmed':
      return inPersonDueCents > 0
        ? { tone: 'warning', label: `Pay ${formatMoney(inPersonDueCents)} in person` }
        : { tone: 'success', label: 'Confirmed' };
    case 'withdrawn':
      return { tone: 'neutral', label: 'Withdrawn' };
    default:
      return finalRank
        ? { tone: 'accent', icon: 'trophy-outline', label: `Finished ${formatOrdinal(finalRank)}` }
        : { tone: 'neutral', label: 'Finished' };
  }
}

export function AgendaStatusBadge({ item }) {
  if (item.status === 'live') {
    return <LiveBadge />;
  }
  if (item.status === 'payment_due' || item.status === 'offered') {
    return <Countdown deadline={item.paymentDueAt} prefix={PURCHASE_KINDS[item.kind].holdLabel} />;
  }
  return <Badge {...describeStatus(item)} />;
}
