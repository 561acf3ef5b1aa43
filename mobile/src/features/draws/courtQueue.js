import { toZonedMoment } from '../../utils/dates';
import { compareByStartTime } from '../matches/matchState';

export function isMatchReady({ sideA, sideB }) {
  return Boolean(sideA.registrationId && sideB.registrationId);
}

/** Returns the matches that have not started, by estimated start. */
export function listQueuedMatches(matches) {
  return matches.filter((match) => match.status === 'scheduled').sort(compareByStartTime);
}

/** Returns the final matches, latest first. */
export function listResults(matches) {
  return matches
    .filter((match) => match.status === 'final')
    .sort(compareByStartTime)
    .reverse();
}

function listCourtNumbers({ courtCount }) {
  return Array.from({ length: courtCount }, (_, index) => index + 1);
}

/** Returns, by court, its live matches or else its next one. */
export function listCurrentMatches(draw) {
  const liveMatches = draw.matches.filter((match) => match.status === 'live');
  const queue = listQueuedMatches(draw.matches);
  const nextMatches = listCourtNumbers(draw)
    .filter((courtNumber) => !liveMatches.some((match) => match.courtNumber === courtNumber))
    .flatMap((courtNumber) => queue.find((match) => match.courtNumber === courtNumber) ?? []);
  return [...liveMatches, ...nextMatches].sort(
    (first, second) => first.courtNumber - second.courtNumber,
  );
}

export function listCourtOptions(draw) {
  return listCourtNumbers(draw).map((value) => ({ value, label: `Court ${value}` }));
}

/** Returns the screen that the organizer opens for an unfinished match. */
export function getMatchScreenName(match) {
  return isMatchReady(match) ? 'Scoring' : 'MatchDetail';
}

/** Returns the court `options`, the selected `value` (null for all) and its `matches` of `queue`. */
export function filterByCourt(draw, queue, courtNumber) {
  const value = courtNumber <= draw.courtCount ? courtNumber : null;
  return {
    options: [{ value: null, label: 'All courts' }, ...listCourtOptions(draw)],
    value,
    matches: queue.filter((match) => value === null || match.courtNumber === value),
  };
}

/** The same for the league dates that have a match in `queue`. The default is the earliest. */
export function filterByDate(draw, queue, dateIndex) {
  const pendingIndexes = [...new Set(queue.map((match) => match.dateIndex))];
  const value = pendingIndexes.includes(dateIndex) ? dateIndex : pendingIndexes[0];
  return {
    options: pendingIndexes.map((index) => ({
      value: index,
      label: toZonedMoment(draw.dates[index].startAt, draw.timeZone).format('MMM D'),
    })),
    value,
    matches: queue.filter((match) => match.dateIndex === value),
  };
}
