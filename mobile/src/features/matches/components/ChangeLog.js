import { ListGroup, ListRow, SectionHeader, Stack } from '../../../components';
import { formatDateTime } from '../../../utils/dates';
import { joinDetails } from '../matchText';

export function ChangeLog({ changes, timeZone }) {
  if (changes.length === 0) {
    return null;
  }
  return (
    <Stack>
      <SectionHeader title="Change log" />
      <ListGroup>
        {changes.map(({ id, description, actorName, createdAt }) => (
          <ListRow
            key={id}
            icon="history"
            tone="neutral"
            title={description}
            titleLineCount={0}
            subtitle={joinDetails(actorName, formatDateTime(createdAt, timeZone))}
          />
        ))}
      </ListGroup>
    </Stack>
  );
}
