import { formatRelativeDay, toZonedMoment } from '../../utils/dates';

function buildItemRow(item) {
  return { id: `${item.purchaseId}-${item.startAt}`, item };
}

/** Returns list rows, `{id, heading}` or `{id, item}`, with a heading wherever it changes. */
function groupRows(items, getHeading) {
  return items.flatMap((item, index) => {
    const row = buildItemRow(item);
    const heading = getHeading(item);
    const isFirstOfGroup = index === 0 || heading !== getHeading(items[index - 1]);
    return isFirstOfGroup ? [{ id: `heading-${row.id}`, heading }, row] : [row];
  });
}

export function buildUpcomingRows({ actionItems, items }) {
  return [
    ...groupRows(actionItems, () => 'Needs your attention'),
    ...groupRows(items, ({ status, startAt, timeZone }) =>
      status === 'live' ? 'Happening now' : formatRelativeDay(startAt, timeZone),
    ),
  ];
}

export function buildPastRows(items) {
  return groupRows(items, ({ startAt, timeZone }) =>
    toZonedMoment(startAt, timeZone).format('MMMM YYYY'),
  );
}
