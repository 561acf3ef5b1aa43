import {
  Card,
  DetailRow,
  Divider,
  Icon,
  Row,
  Stack,
  SurfaceCover,
  Text,
  Touchable,
} from '../../../components';
import { formatDate, formatDuration, formatTimeRange, moment } from '../../../utils/dates';
import { formatPrice } from '../../../utils/money';
import { CourtContactButtons } from '../../courts/components/CourtContactButtons';
import { formatAddress } from '../../courts/courtText';
import { getForeignZoneName } from '../bookingText';

export function BookingTicket({ booking, onOpenCourt }) {
  const { court, startAt, endAt } = booking;
  const timeParts = [
    formatTimeRange(startAt, endAt, court.timeZone),
    getForeignZoneName(startAt, court.timeZone),
  ];

  return (
    <Card gap="md">
      <Touchable label={`${court.name}, ${formatAddress(court)}`} onPress={onOpenCourt}>
        <Row gap="md">
          <SurfaceCover
            surface={court.surface}
            id={court.id}
            photoUrl={court.photoUrls[0]}
            size={64}
          />
          <Stack gap={null} flex>
            <Text variant="cardTitle">{court.name}</Text>
            <Text variant="meta" color="textSecondary">
              {formatAddress(court)}
            </Text>
          </Stack>
          <Icon name="chevron-right" color="textTertiary" />
        </Row>
      </Touchable>
      <CourtContactButtons court={{ ...court, phone: booking.courtPhone }} />
      <DetailRow label="Date" value={formatDate(startAt, court.timeZone)} />
      <DetailRow label="Time" value={timeParts.filter(Boolean).join(' ')} />
      <DetailRow label="Length" value={formatDuration(moment(endAt).diff(startAt, 'minutes'))} />
      <Divider dashed />
      <DetailRow label="Total" value={formatPrice(booking.amountCents)} emphasized />
    </Card>
  );
}
