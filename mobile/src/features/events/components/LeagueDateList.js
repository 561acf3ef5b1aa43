import { Badge, Row } from '../../../components';
import { formatDate, toZonedMoment } from '../../../utils/dates';

export function LeagueDateList({ dates, timeZone }) {
  return (
    <Row wrap>
      {dates.map((startAt, index) => (
        <Badge
          key={index}
          label={formatDate(startAt, timeZone)}
          tone={toZonedMoment(startAt, timeZone).endOf('day').isAfter() ? 'accent' : 'neutral'}
        />
      ))}
    </Row>
  );
}
