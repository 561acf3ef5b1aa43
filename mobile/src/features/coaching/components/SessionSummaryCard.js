import { Badge, Card, Countdown, Icon, Row, Text } from '../../../components';
import { formatDate, formatTimeRange } from '../../../utils/dates';
import { getForeignZoneName } from '../../bookings/bookingText';
import { formatSessionKind, getStatusBadge } from '../sessionText';

function IconLine({ icon, text }) {
  return (
    <Row>
      <Icon name={icon} size={18} color="textSecondary" />
      <Text color="textSecondary" flex>
        {text}
      </Text>
    </Row>
  );
}

export function SessionSummaryCard({ session }) {
  const { startAt, endAt, timeZone } = session;
  const timeParts = [
    formatTimeRange(startAt, endAt, timeZone),
    getForeignZoneName(startAt, timeZone),
  ];

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="overline" color="accentText">
          {formatSessionKind(session)}
        </Text>
        {session.paymentDueAt ? (
          <Countdown deadline={session.paymentDueAt} prefix="Time held" />
        ) : (
          <Badge {...getStatusBadge(session)} />
        )}
      </Row>
      <Text variant="title">{formatDate(startAt, timeZone)}</Text>
      <IconLine icon="clock-outline" text={timeParts.filter(Boolean).join(' ')} />
      {session.locationName ? (
        <IconLine icon="map-marker-outline" text={session.locationName} />
      ) : null}
    </Card>
  );
}
