import { moment } from '../../utils/dates';

export const RADIUS_OPTIONS = [5, 10, 25, 50, 100].map((miles) => ({
  value: miles,
  label: `${miles} mi`,
}));

export const DATE_RANGE_LABELS = {
  any: 'Any time',
  today: 'Today',
  weekend: 'This weekend',
  week: 'Next 7 days',
  month: 'Next 30 days',
  custom: 'Pick dates',
};

/** Returns the first and last day of the range. A missing bound is falsy. */
function getDayBounds({ dateRange, startDate, endDate }) {
  switch (dateRange) {
    case 'today':
      return [moment(), moment()];
    case 'weekend':
      return [moment.max(moment(), moment().isoWeekday(6)), moment().isoWeekday(7)];
    case 'week':
      return [moment(), moment().add(6, 'days')];
    case 'month':
      return [moment(), moment().add(29, 'days')];
    case 'custom':
      return [startDate && moment(startDate), endDate && moment(endDate)];
    default:
      return [];
  }
}

export function buildSearchArgs(filters, { lat, lng }) {
  const [firstDay, lastDay] = getDayBounds(filters);
  return {
    lat,
    lng,
    radiusMiles: filters.radiusMiles,
    type: filters.type,
    division: filters.divisions,
    skillLevel: filters.skillLevels,
    startFrom: firstDay?.startOf('day').toISOString(),
    startBefore: lastDay?.add(1, 'day').startOf('day').toISOString(),
  };
}

/** Counts the filters that are visible in the filter sheet only. */
export function countSheetFilters({ divisions, skillLevels, dateRange }) {
  return [divisions.length > 0, skillLevels.length > 0, dateRange !== 'any'].filter(Boolean).length;
}
