import { api } from '../../api/generatedApi';

/** Returns the action that puts `match` into the getMatch cache, unless that holds a later version. */
export function storeMatch(match) {
  return api.util.updateQueryData('getMatch', { matchId: match.id }, (detail) => {
    if (match.version >= detail.match.version) {
      detail.match = match;
    }
  });
}
