import { pluralize } from '../../utils/text';

/** Keys of the theme's colors, by rank. */
export const MEDAL_COLORS = { 1: 'gold', 2: 'silver', 3: 'bronze' };

export function formatRating(rating) {
  return rating.toLocaleString('en-US');
}

export function formatSignedNumber(value) {
  if (value === 0) {
    return '0';
  }
  return value > 0 ? `+${value}` : `−${-value}`;
}

export function formatMatchCount(matchCount) {
  return pluralize(matchCount, 'match', 'matches');
}

export function formatRemainingMatches(remainingMatchCount) {
  return `${pluralize(remainingMatchCount, 'more match', 'more matches')} to be ranked`;
}

export function formatProgress({ rank, matchCount, remainingMatchCount }) {
  return rank ? formatMatchCount(matchCount) : formatRemainingMatches(remainingMatchCount);
}

/** Returns the accessibility label of a leaderboard row or podium step. */
export function describeLeaderboardEntry(entry, name = entry.user.displayName) {
  const rank = entry.rank ? `rank ${entry.rank}` : 'unranked';
  return `${name}, ${rank}, rating ${formatRating(entry.rating)}, ${formatProgress(entry)}`;
}
