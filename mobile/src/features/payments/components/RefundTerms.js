import { formatDate, formatTime } from '../../../utils/dates';
import { Footnote } from './Footnote';

export function RefundTerms({ checkout: { refundDeadline, timeZone } }) {
  const text = refundDeadline
    ? `Full refund if you cancel by ${formatDate(refundDeadline, timeZone)} at ${formatTime(refundDeadline, timeZone)}.`
    : "This starts within 48 hours, so there's no refund if you cancel.";

  return <Footnote icon="cash-refund" text={text} />;
}
