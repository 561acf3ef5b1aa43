import { Badge, Row } from '../../../components';
import { getPaymentBadge, getStatusBadge } from '../registrationText';

export function RegistrationBadges({ registration }) {
  const paymentBadge = getPaymentBadge(registration);

  return (
    <Row gap="xs" wrap>
      <Badge {...getStatusBadge(registration)} />
      {paymentBadge ? <Badge {...paymentBadge} /> : null}
      {registration.isShort ? <Badge label="Short lineup" tone="error" /> : null}
      {registration.isMissingFromDraw ? <Badge label="Not in the draw" tone="warning" /> : null}
    </Row>
  );
}
