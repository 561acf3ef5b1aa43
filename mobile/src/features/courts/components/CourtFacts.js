import {
  Card,
  Chip,
  ListGroup,
  ListRow,
  Row,
  SectionHeader,
  Stack,
  Text,
} from '../../../components';
import { toZonedMoment } from '../../../utils/dates';
import { formatDailyHours, listAmenities, WEEKDAY_LABELS } from '../courtText';
import { useCurrentTime } from '../hooks/useCurrentTime';

const WEEKDAYS = Object.keys(WEEKDAY_LABELS);

export function AmenitiesSection({ court }) {
  const amenities = listAmenities(court);

  return (
    <Stack gap="sm">
      <SectionHeader title="Amenities" />
      {amenities.length > 0 ? (
        <Row wrap>
          {amenities.map(({ value, label, icon }) => (
            <Chip key={value} label={label} icon={icon} />
          ))}
        </Row>
      ) : (
        <ListGroup>
          <ListRow
            icon="bag-personal-outline"
            tone="neutral"
            title="Amenities not listed"
            subtitle="Bring water and a net, just in case."
          />
        </ListGroup>
      )}
    </Stack>
  );
}

function WeeklyHours({ court }) {
  const todayIndex = toZonedMoment(useCurrentTime(), court.timeZone).isoWeekday() - 1;
  const weekdays = [...WEEKDAYS.slice(todayIndex), ...WEEKDAYS.slice(0, todayIndex)];

  return (
    <Card>
      {weekdays.map((weekday, index) => {
        const textProps = index === 0 ? { variant: 'bodyStrong' } : { color: 'textSecondary' };
        return (
          <Row key={weekday} accessible>
            <Text flex {...textProps}>
              {index === 0 ? 'Today' : WEEKDAY_LABELS[weekday]}
            </Text>
            <Text {...textProps}>{formatDailyHours(court.hours[weekday])}</Text>
          </Row>
        );
      })}
      {court.hoursNote ? (
        <Text variant="meta" color="textTertiary">
          {court.hoursNote}
        </Text>
      ) : null}
    </Card>
  );
}

export function HoursSection({ court }) {
  const advice = court.phone ? `Call ${court.phone} to check.` : 'Check locally before you go.';

  return (
    <Stack gap="sm">
      <SectionHeader title="Hours" />
      {court.hours ? (
        <WeeklyHours court={court} />
      ) : (
        <ListGroup>
          <ListRow
            icon="clock-outline"
            tone="neutral"
            title={court.hoursNote ? 'Usual hours' : 'Hours not listed'}
            subtitle={court.hoursNote ?? advice}
          />
        </ListGroup>
      )}
    </Stack>
  );
}

export function AboutSection({ court }) {
  if (!court.description) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeader title="About" />
      <Text color="textSecondary">{court.description}</Text>
    </Stack>
  );
}
