import { StatStrip } from '../../../components';
import { formatTime, toZonedMoment } from '../../../utils/dates';

export function DrawStats({ summary, startAt, timeZone }) {
  const finish = toZonedMoment(summary.estimatedFinishAt, timeZone);
  const finishText = finish.isSame(startAt, 'day')
    ? formatTime(finish, timeZone)
    : finish.format('MMM D');

  return (
    <StatStrip
      stats={[
        { label: 'Guaranteed each', value: summary.guaranteedMatchCount, highlighted: true },
        { label: 'Total matches', value: summary.totalMatchCount },
        { label: 'Est. finish', value: finishText },
      ]}
    />
  );
}
