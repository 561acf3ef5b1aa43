import { useRecordSessionPaymentMutation } from '../../../api/generatedApi';
import { useToastMutation } from '../../../api/useToastMutation';
import { Button, Card, DetailRow } from '../../../components';
import { useIsOffline } from '../../../services/connectivity';
import { formatPrice } from '../../../utils/money';
import { formatPaymentStatus } from '../sessionText';

export function SessionPaymentCard({ session, isCoach }) {
  const isOffline = useIsOffline();
  const [recordPayment] = useToastMutation(useRecordSessionPaymentMutation);
  const isPaid = session.paymentStatus === 'paid';
  const canRecordPayment =
    isCoach && session.paymentMode === 'in_person' && session.paymentStatus !== 'not_charged';

  function togglePaid() {
    return recordPayment({ sessionId: session.id, sessionPaymentUpdate: { isPaid: !isPaid } });
  }

  return (
    <Card>
      <DetailRow label="Price" value={formatPrice(session.amountCents)} />
      <DetailRow label="Payment" value={formatPaymentStatus(session)} />
      {canRecordPayment && (
        <Button
          label={isPaid ? 'Mark as unpaid' : 'Mark as paid'}
          variant={isPaid ? 'secondary' : 'tinted'}
          size="small"
          disabled={isOffline}
          onPress={togglePaid}
        />
      )}
    </Card>
  );
}
