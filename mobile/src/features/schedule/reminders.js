import { formatTime } from '../../utils/dates';
import { NOTIFICATION_CATEGORIES } from '../notifications/categories';

const REMINDER_LEAD_TIME_MS = 2 * 60 * 60 * 1000;

const CATEGORY_BY_KIND = {
  event: 'match_schedule',
  court: 'booking_confirmation',
  coaching: 'booking_confirmation',
};

function buildReminder({ kind, purchaseId, title, venue, startAt, timeZone, link }) {
  const category = CATEGORY_BY_KIND[kind];
  return {
    id: `reminder-${purchaseId}-${startAt}`,
    timestamp: new Date(startAt).getTime() - REMINDER_LEAD_TIME_MS,
    channel: { id: category, name: NOTIFICATION_CATEGORIES[category].label },
    title,
    body: `Starts at ${formatTime(startAt, timeZone)} · ${venue}`,
    link,
  };
}

/** Returns one reminder for each confirmed agenda item whose category is enabled in `toggles`. */
export function buildReminders(items, toggles) {
  const enabledCategories = toggles
    .filter((toggle) => toggle.isEnabled)
    .map((toggle) => toggle.category);
  return items
    .filter(({ status }) => status === 'confirmed')
    .filter(({ kind }) => enabledCategories.includes(CATEGORY_BY_KIND[kind]))
    .map(buildReminder);
}
