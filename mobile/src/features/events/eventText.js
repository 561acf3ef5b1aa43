import { pluralize } from '../../utils/text';

export const EVENT_TYPE_LABELS = { tournament: 'Tournament', pickup: 'Pickup', league: 'League' };

export const CATEGORY_LABELS = { coed: 'Coed', men: "Men's", women: "Women's", any: 'Anyone' };

export const FORMAT_LABELS = {
  single_elimination: 'Single elimination',
  double_elimination: 'Double elimination',
  pool_play: 'Pool play, then bracket',
  round_robin: 'Round robin',
};

export const FREQUENCY_LABELS = { weekly: 'Every week', biweekly: 'Every other week' };

/** Returns, for example, "Coed 2s". */
export function formatTeamFormat({ category, teamSize }) {
  const size = teamSize === 1 ? 'Singles' : `${teamSize}s`;
  return category === 'any' ? size : `${CATEGORY_LABELS[category]} ${size}`;
}

/** Returns the unit of the event's capacity and fee. */
export function getEntryNoun({ registersTeams }) {
  return registersTeams ? 'team' : 'player';
}

export function formatSeasonLength({ frequency, weekCount }) {
  return pluralize(weekCount, frequency === 'weekly' ? 'week' : 'date');
}

export function getDefaultScoring(surface) {
  const targetPoints = surface === 'indoor' ? 25 : 21;
  return { setCount: 3, playsAllSets: false, targetPoints, pointCap: null };
}
