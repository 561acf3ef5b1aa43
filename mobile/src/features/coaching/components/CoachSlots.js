import { DayStrip, Notice, SlotGrid } from '../../../components';
import { formatTime, toZonedMoment } from '../../../utils/dates';
import { getForeignZoneName } from '../../bookings/bookingText';

function getDisabledLabel({ isOpen, startTimes }) {
  if (startTimes.length > 0) {
    return null;
  }
  return isOpen ? 'Full' : 'Off';
}

export function CoachSlots({ slots, picker }) {
  const { timeZone, days } = slots;
  const { startTimes, date } = picker.day;
  const zoneName = getForeignZoneName(startTimes[0], timeZone);
  // The strip starts at the first free day, so that the default selection is in view.
  const stripDays = days
    .map((day, index) => ({
      date: day.date,
      isToday: index === 0,
      disabledLabel: getDisabledLabel(day),
    }))
    .slice(days.findIndex((day) => day.startTimes.length > 0));
  const gridSlots = startTimes.map((startAt) => ({
    id: startAt,
    label: formatTime(startAt, timeZone),
    hour: toZonedMoment(startAt, timeZone).hour(),
    selected: startAt === picker.startAt,
  }));

  return (
    <>
      <DayStrip days={stripDays} value={date} onChange={picker.changeDate} />
      {zoneName ? (
        <Notice tone="info" icon="earth" message={`Times are local to the coach (${zoneName}).`} />
      ) : null}
      <SlotGrid slots={gridSlots} onPressSlot={({ id }) => picker.changeStartAt(id)} />
    </>
  );
}
