import { Badge } from '../../../components';
import { formatSignedNumber } from '../ratingText';

export function RatingChangeBadge({ change }) {
  if (change === 0) {
    return <Badge label="0" />;
  }
  return (
    <Badge
      tone={change > 0 ? 'success' : 'error'}
      icon={change > 0 ? 'trending-up' : 'trending-down'}
      label={formatSignedNumber(change)}
    />
  );
}
