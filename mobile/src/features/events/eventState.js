const ACTIVE_STATUSES = ['open', 'full', 'in_progress'];

export function isEventActive(event) {
  return ACTIVE_STATUSES.includes(event.status);
}

export function hasPoolStage({ format }) {
  return format === 'pool_play' || format === 'round_robin';
}

export function hasBracketStage({ type, format, drawOptions }) {
  if (type === 'league') {
    return Boolean(drawOptions.playoffSize);
  }
  return type === 'tournament' && format !== 'round_robin';
}
