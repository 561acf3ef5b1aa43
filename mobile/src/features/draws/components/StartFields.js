import { DateField, TimeField } from '../../../components';
import { formatIsoDate, moment, toZonedMoment } from '../../../utils/dates';

/** Edits the timestamp `value` as a date and a time in `timeZone`. */
export function StartFields({ value, timeZone, onChange }) {
  const date = formatIsoDate(value, timeZone);
  const time = toZonedMoment(value, timeZone).format('HH:mm');
  const changeStart = (localTime) => onChange(moment.tz(localTime, timeZone).toISOString());

  return (
    <>
      <DateField
        label="Date"
        value={date}
        minimumDate={formatIsoDate(Date.now(), timeZone)}
        onChange={(newDate) => changeStart(`${newDate} ${time}`)}
      />
      <TimeField
        label="Start time"
        value={time}
        onChange={(newTime) => changeStart(`${date} ${newTime}`)}
      />
    </>
  );
}
