import { Stack, Text } from '../../../components';
import { pluralize } from '../../../utils/text';
import { DrawStats } from '../../draws/components/DrawStats';
import { getEntryNoun } from '../../events/eventText';
import { joinDetails } from '../../matches/matchText';
import { getRegistersTeams, getStart, getTimeZone } from '../eventForm';
import { useFormatSummary } from '../hooks/useFormatSummary';

function formatPoolSizes(poolSizes) {
  const sizes = [...new Set(poolSizes)].sort();
  return `${pluralize(poolSizes.length, 'pool')} of ${sizes.join(' or ')}`;
}

export function FormatEstimate({ values }) {
  const formatSummary = useFormatSummary(values);
  const noun = getEntryNoun({ registersTeams: getRegistersTeams(values) });

  if (!formatSummary) {
    return null;
  }
  const { summary, poolSizes } = formatSummary;
  return (
    <Stack gap="xs">
      <DrawStats summary={summary} startAt={getStart(values)} timeZone={getTimeZone(values)} />
      <Text variant="caption" color="textSecondary" align="center">
        {joinDetails(
          `With ${pluralize(Number(values.capacity), noun)} on ${pluralize(values.courtCount, 'court')}`,
          values.format === 'pool_play' && poolSizes.length > 1 && formatPoolSizes(poolSizes),
        )}
      </Text>
    </Stack>
  );
}
