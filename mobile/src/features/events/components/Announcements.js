import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { Button, Notice, SectionHeader, Stack } from '../../../components';
import { formatTimeAgo } from '../../../utils/dates';

const PAGE_SIZE = 2;

export function Announcements({ eventId }) {
  const query = usePagedList(api.endpoints.listAnnouncements, { eventId, limit: PAGE_SIZE });

  if (query.items.length === 0) {
    return null;
  }
  return (
    <Stack gap="sm">
      <SectionHeader title="From the organizer" variant="overline" />
      {query.items.map(({ id, body, createdAt }) => (
        <Notice key={id} icon="bullhorn-outline" title={body} message={formatTimeAgo(createdAt)} />
      ))}
      {query.hasNextPage && (
        <Button
          label="Earlier announcements"
          variant="text"
          size="small"
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Stack>
  );
}
