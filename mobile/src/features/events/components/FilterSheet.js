import { BottomSheet, Button, ChipGroup, DateField, Row } from '../../../components';
import { formatIsoDate } from '../../../utils/dates';
import { DIVISION_LABELS, SKILL_LEVEL_LABELS, toOptions } from '../../../utils/labels';
import { DATE_RANGE_LABELS, RADIUS_OPTIONS } from '../discoverFilters';
import { DEFAULT_FILTERS } from '../discoverFiltersSlice';

function CustomDateFields({ filters: { startDate, endDate }, onChange }) {
  const today = formatIsoDate(Date.now());

  function handleStartChange(date) {
    onChange({ startDate: date, endDate: endDate && endDate < date ? date : endDate });
  }

  return (
    <>
      <DateField label="From" value={startDate} minimumDate={today} onChange={handleStartChange} />
      <DateField
        label="To"
        value={endDate}
        minimumDate={startDate ?? today}
        onChange={(date) => onChange({ endDate: date })}
      />
    </>
  );
}

export function FilterSheet({ visible, onClose, filters, onChange }) {
  const footer = (
    <Row>
      <Button label="Reset" variant="secondary" onPress={() => onChange(DEFAULT_FILTERS)} />
      <Button label="Show events" onPress={onClose} flex />
    </Row>
  );

  return (
    <BottomSheet visible={visible} onClose={onClose} title="Filters" footer={footer}>
      <ChipGroup
        label="Distance"
        options={RADIUS_OPTIONS}
        value={filters.radiusMiles}
        onChange={(radiusMiles) => onChange({ radiusMiles })}
      />
      <ChipGroup
        label="Division"
        multiple
        options={toOptions(DIVISION_LABELS)}
        value={filters.divisions}
        onChange={(divisions) => onChange({ divisions })}
      />
      <ChipGroup
        label="Skill level"
        multiple
        options={toOptions(SKILL_LEVEL_LABELS)}
        value={filters.skillLevels}
        onChange={(skillLevels) => onChange({ skillLevels })}
      />
      <ChipGroup
        label="When"
        options={toOptions(DATE_RANGE_LABELS)}
        value={filters.dateRange}
        onChange={(dateRange) => onChange({ dateRange })}
      />
      {filters.dateRange === 'custom' && <CustomDateFields filters={filters} onChange={onChange} />}
    </BottomSheet>
  );
}
