import { formatDate, formatTime } from '../../../utils/dates';
import { Footnote } from './Footnote';

export function RefundTerms({ kind, checkout: { refundDeadline, timeZone } }) {
  const condition = kind === 'coaching' ? 'once the coach has accepted' : 'if you cancel';
  const text = refundDeadline
    ? `Full refund if you cancel by ${formatDate(refundDeadline, timeZone)} at ${formatTime(refundDeadline, timeZone)}.`
    : `This starts within 48 hours, so there's no refund ${condition}.`;

  return <Footnote icon="cash-refund" text={text} />;
}
