import { DateField, Row } from '../../../components';
import { formatDate } from '../../../utils/dates';
import { RemovableChip } from './RemovableChip';

export function BlockedDatesEditor({ dates, minimumDate, onChange }) {
  return (
    <>
      <DateField
        label="Block a date"
        placeholder="Choose a date"
        minimumDate={minimumDate}
        onChange={(date) => onChange([...new Set([...dates, date])].sort())}
      />
      <Row wrap>
        {dates.map((date) => (
          <RemovableChip
            key={date}
            label={formatDate(date)}
            accessibilityLabel={`Unblock ${formatDate(date)}`}
            onRemove={() => onChange(dates.filter((other) => other !== date))}
          />
        ))}
      </Row>
    </>
  );
}
