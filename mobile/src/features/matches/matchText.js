import { formatRelativeDay, formatTime } from '../../utils/dates';
import { pluralize } from '../../utils/text';
import { getSide } from './matchState';

const OUTCOME_LABELS = {
  played: 'Finished',
  retired: 'Retired',
  forfeit: 'Forfeit',
  double_forfeit: 'Double forfeit',
};

export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function formatCourt({ courtNumber }) {
  return courtNumber ? `Court ${courtNumber}` : null;
}

/** Returns the estimated start, with the day unless it is today in `timeZone`. */
export function formatMatchTime({ scheduledAt }, timeZone) {
  if (!scheduledAt) {
    return null;
  }
  const day = formatRelativeDay(scheduledAt, timeZone);
  const time = formatTime(scheduledAt, timeZone);
  if (day !== 'Today') {
    return `${day}, ${time}`;
  }
  return new Date(scheduledAt) <= Date.now() ? 'starting soon' : `about ${time}`;
}

/** Returns the label of a match that is over or is not played, otherwise null. */
export function formatOutcome({ status, outcome, isIfNecessary }) {
  if (status === 'bye') {
    return 'Bye';
  }
  if (status === 'void') {
    return isIfNecessary ? 'Not needed' : 'Not played';
  }
  return status === 'final' ? OUTCOME_LABELS[outcome] : null;
}

export function formatScoringFormat({ setCount, playsAllSets, targetPoints, pointCap }) {
  const sets = playsAllSets || setCount === 1 ? pluralize(setCount, 'set') : `Best of ${setCount}`;
  return joinDetails(sets, `to ${targetPoints}`, pointCap && `cap ${pointCap}`);
}

/** Returns the accessibility label of a match card. */
export function describeMatch(match, timeZone) {
  return [
    `${match.name}: ${match.sideA.name} vs ${match.sideB.name}`,
    match.status === 'live' && 'live',
    match.winnerSide && `${getSide(match, match.winnerSide).name} won`,
    ...match.sets.map(({ a, b }) => `${a}–${b}`),
    formatCourt(match),
    match.status === 'scheduled' && formatMatchTime(match, timeZone),
  ]
    .filter(Boolean)
    .join(', ');
}
