import { Badge, LiveBadge } from '../../../components';
import { pluralize } from '../../../utils/text';

const LOW_CAPACITY_THRESHOLD = 3;

const BADGES_BY_STATUS = {
  draft: { label: 'Draft', tone: 'neutral' },
  in_progress: { label: 'In season', tone: 'success' },
  completed: { label: 'Finished', tone: 'neutral' },
  cancelled: { label: 'Cancelled', tone: 'error' },
};

export function EventStatusBadge({ event }) {
  if (event.status === 'in_progress' && event.type !== 'league') {
    return <LiveBadge />;
  }
  if (event.status in BADGES_BY_STATUS) {
    return <Badge {...BADGES_BY_STATUS[event.status]} />;
  }
  if (event.drawPublishedAt) {
    return <Badge label="Draw is out" tone="info" />;
  }
  if (event.status === 'full') {
    return <Badge label="Waitlist" tone="info" />;
  }
  return (
    <Badge
      label={`${pluralize(event.remainingCapacity, 'spot')} left`}
      tone={event.remainingCapacity <= LOW_CAPACITY_THRESHOLD ? 'warning' : 'neutral'}
    />
  );
}
