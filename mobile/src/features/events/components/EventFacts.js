import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow, TextLink } from '../../../components';
import { useDeviceLocation } from '../../../services/useDeviceLocation';
import { formatDate, formatDateTime, formatTime, toZonedMoment } from '../../../utils/dates';
import { computeDistanceMiles, formatDistance } from '../../../utils/distance';
import { SKILL_LEVEL_LABELS, SURFACE_LABELS } from '../../../utils/labels';
import { formatMoney } from '../../../utils/money';
import { useOpenDirections } from '../../courts/hooks/useOpenDirections';
import { formatScoringFormat } from '../../matches/matchText';
import { hasBracketStage, hasPoolStage } from '../eventState';
import {
  FORMAT_LABELS,
  formatSeasonLength,
  FREQUENCY_LABELS,
  getDefaultScoring,
  getEntryNoun,
} from '../eventText';

const REFUND_NOTICE_HOURS = 48;

function formatHours({ startAt, timeZone, recurrence, status }, finishAt) {
  const startTime = formatTime(startAt, timeZone);
  if (recurrence) {
    const frequency = FREQUENCY_LABELS[recurrence.frequency].toLowerCase();
    return `${startTime}, ${frequency} · ${formatSeasonLength(recurrence)}`;
  }
  if (!finishAt || status === 'completed' || status === 'cancelled') {
    return startTime;
  }
  const isSameDay = formatDate(startAt, timeZone) === formatDate(finishAt, timeZone);
  return `${startTime} to about ${(isSameDay ? formatTime : formatDateTime)(finishAt, timeZone)}`;
}

function formatStageScoring(event) {
  const { poolScoring, bracketScoring } = event.drawOptions;
  const [poolText, bracketText] = [poolScoring, bracketScoring].map((scoring) =>
    formatScoringFormat(scoring ?? getDefaultScoring(event.surface)),
  );
  if (!hasPoolStage(event)) {
    return bracketText;
  }
  const isUniform = !hasBracketStage(event) || poolText === bracketText;
  return isUniform ? poolText : `${poolText}\nBracket: ${bracketText}`;
}

function VenueRow({ event }) {
  const navigation = useNavigation();
  const openDirections = useOpenDirections();
  const { coordinates } = useDeviceLocation();
  const { courtId, venueText, city } = event;
  const distance = coordinates && courtId && computeDistanceMiles(coordinates, event);

  return (
    <ListRow
      icon="map-marker-outline"
      title={venueText}
      subtitle={distance ? `${city} · ${formatDistance(distance)} away` : city}
      onPress={courtId && (() => navigation.navigate('CourtDetail', { courtId }))}
      trailing={
        <TextLink
          label="Directions"
          onPress={() => openDirections(courtId ? event : { address: `${venueText}, ${city}` })}
        />
      }
    />
  );
}

function PaymentRow({ event }) {
  const fee = `${formatMoney(event.feeCents)} per ${getEntryNoun(event)}`;
  const deadline = toZonedMoment(event.startAt).subtract(REFUND_NOTICE_HOURS, 'hours');

  if (event.paymentMode === 'in_person') {
    return <ListRow icon="cash" title={fee} subtitle="Pay the organizer in person" />;
  }
  return deadline.isAfter() ? (
    <ListRow
      icon="cash-refund"
      title={`Full refund until ${formatDateTime(deadline, event.timeZone)}`}
      subtitle={`${REFUND_NOTICE_HOURS} hours before the start`}
    />
  ) : (
    <ListRow icon="cash" title={fee} subtitle="The refund deadline has passed" />
  );
}

export function EventFacts({ event, draw }) {
  const day = toZonedMoment(event.startAt, event.timeZone).format('dddd, MMMM D');

  return (
    <ListGroup>
      <ListRow
        icon="calendar-blank-outline"
        title={event.recurrence ? `From ${day}` : day}
        subtitle={formatHours(event, draw?.summary?.estimatedFinishAt)}
      />
      <VenueRow event={event} />
      {event.format ? (
        <ListRow
          icon="tournament"
          title={FORMAT_LABELS[event.format]}
          subtitle={formatStageScoring(event)}
        />
      ) : null}
      <ListRow
        icon="volleyball"
        title={`${SKILL_LEVEL_LABELS[event.skillLevel]} level`}
        subtitle={`${SURFACE_LABELS[event.surface]} courts`}
      />
      {event.feeCents > 0 && <PaymentRow event={event} />}
    </ListGroup>
  );
}
