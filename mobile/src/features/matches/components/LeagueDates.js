import { Badge, ListGroup, ListRow, SectionHeader } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { isPlayable, isUnfinished } from '../matchState';

/** Returns the index of the first league date that has an unfinished match, or undefined. */
function findCurrentDateIndex({ dates, matches }) {
  const hasUnfinishedMatch = ({ index }) =>
    matches.some((match) => match.dateIndex === index && isUnfinished(match));
  return dates.find(hasUnfinishedMatch)?.index;
}

function DateBadge({ matches, isCurrent }) {
  const finishedCount = matches.filter(({ status }) => status === 'final').length;

  if (finishedCount === 0) {
    return isCurrent ? <Badge tone="accent" label="Next" /> : null;
  }
  if (finishedCount === matches.length) {
    return <Badge tone="success" label="Played" />;
  }
  return <Badge tone="accent" label={`${finishedCount} of ${matches.length} played`} />;
}

export function LeagueDates({ draw }) {
  const currentIndex = findCurrentDateIndex(draw);
  const playableMatches = draw.matches.filter(isPlayable);

  return (
    <>
      <SectionHeader title="League dates" />
      <ListGroup>
        {draw.dates.map(({ index, startAt }) => (
          <ListRow
            key={index}
            icon="calendar-blank-outline"
            tone={index === currentIndex ? 'accent' : 'neutral'}
            title={`Week ${index + 1}`}
            subtitle={formatDateTime(startAt, draw.timeZone)}
            trailing={
              <DateBadge
                matches={playableMatches.filter(({ dateIndex }) => dateIndex === index)}
                isCurrent={index === currentIndex}
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
