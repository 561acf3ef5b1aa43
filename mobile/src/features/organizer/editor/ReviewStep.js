import { ListGroup, ListRow, Text } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { pluralize } from '../../../utils/text';
import {
  EVENT_TYPE_LABELS,
  FORMAT_LABELS,
  formatSeasonLength,
  formatTeamFormat,
  getEntryNoun,
} from '../../events/eventText';
import { joinDetails } from '../../matches/matchText';
import { buildEventInput, getRegistersTeams, getTimeZone } from '../eventForm';
import { FormatEstimate } from './FormatEstimate';

export function ReviewStep({ values, onSelectStep }) {
  const input = buildEventInput(values);
  const noun = getEntryNoun({ registersTeams: getRegistersTeams(values) });
  const paymentText = input.paymentMode === 'in_app' ? 'in the app' : 'in person';

  return (
    <>
      <ListGroup>
        <ListRow
          icon="trophy-outline"
          title={input.name}
          subtitle={joinDetails(
            EVENT_TYPE_LABELS[input.type],
            input.division,
            formatTeamFormat(input),
          )}
          onPress={() => onSelectStep('basics')}
        />
        <ListRow
          icon="calendar-blank-outline"
          title={formatDateTime(input.startAt, getTimeZone(values))}
          subtitle={joinDetails(
            input.venueText ?? values.court?.name,
            pluralize(input.courtCount, 'court'),
            input.recurrence && formatSeasonLength(input.recurrence),
          )}
          onPress={() => onSelectStep('schedule')}
        />
        <ListRow
          icon="account-group-outline"
          title={`Up to ${pluralize(input.capacity, noun)}`}
          subtitle={
            input.feeCents ? `${formatMoney(input.feeCents)} per ${noun}, ${paymentText}` : 'Free'
          }
          onPress={() => onSelectStep('entries')}
        />
        {input.format ? (
          <ListRow
            icon="tournament"
            title={FORMAT_LABELS[input.format]}
            subtitle={`Seeded by ${input.drawOptions.seedingMethod === 'rating' ? 'rating' : 'hand'}`}
            onPress={() => onSelectStep('format')}
          />
        ) : null}
      </ListGroup>
      <FormatEstimate values={values} />
      <Text variant="meta" color="textSecondary" align="center">
        Publishing lists it in Discover and opens registration. Only you can see a draft.
      </Text>
    </>
  );
}
