import { useNavigation } from '@react-navigation/native';

import { ListGroup, ListRow } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { formatCourt, formatScoringFormat, joinDetails } from '../matchText';

export function MatchFacts({ detail }) {
  const navigation = useNavigation();
  const { match, timeZone, eventName, division } = detail;
  const startTime = match.scheduledAt && formatDateTime(match.scheduledAt, timeZone);

  return (
    <ListGroup>
      {match.courtNumber ? (
        <ListRow
          icon="map-marker-outline"
          title={formatCourt(match)}
          subtitle={
            startTime && match.status === 'scheduled' ? `${startTime}, estimated` : startTime
          }
        />
      ) : null}
      <ListRow
        icon="whistle-outline"
        title={match.refereeName ?? 'Self-officiated'}
        subtitle={match.refereeName ? 'Work team' : 'Players make their own calls'}
      />
      <ListRow
        icon="scoreboard-outline"
        title={formatScoringFormat(match.scoring)}
        subtitle="Win by 2"
      />
      <ListRow
        icon="trophy-outline"
        title={eventName}
        subtitle={joinDetails(`Division ${division}`, match.roundName)}
        onPress={() =>
          navigation.navigate('EventDetail', { eventId: match.eventId }, { pop: true })
        }
      />
    </ListGroup>
  );
}
