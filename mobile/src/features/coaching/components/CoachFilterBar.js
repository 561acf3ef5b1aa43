import { useState } from 'react';
import { BottomSheet, Button, Chip, ChipGroup, ChipRow, Row } from '../../../components';
import { SURFACE_LABELS, toOptions } from '../../../utils/labels';
import { formatMoney } from '../../../utils/money';
import { SPECIALITY_LABELS } from '../coachText';

export const NO_FILTERS = {
  surface: null,
  speciality: null,
  maxPriceCents: null,
  offersTrial: false,
};

const ANY_OPTION = { value: null, label: 'Any' };
const SPECIALITY_OPTIONS = [ANY_OPTION, ...toOptions(SPECIALITY_LABELS)];
const PRICE_OPTIONS = [
  ANY_OPTION,
  ...[4000, 6000, 8000, 10000].map((value) => ({ value, label: `Up to ${formatMoney(value)}` })),
];

export function CoachFilterBar({ filters, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const sheetFilterCount = [filters.speciality, filters.maxPriceCents].filter(Boolean).length;
  const updateFilters = (changes) => onChange({ ...filters, ...changes });
  const closeSheet = () => setIsSheetVisible(false);

  return (
    <>
      <ChipRow>
        <Chip
          icon="tune-variant"
          label={sheetFilterCount > 0 ? `Filters · ${sheetFilterCount}` : 'Filters'}
          onPress={() => setIsSheetVisible(true)}
        />
        <Chip
          label="Free trial"
          selected={filters.offersTrial}
          onPress={() => updateFilters({ offersTrial: !filters.offersTrial })}
        />
        {toOptions(SURFACE_LABELS).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={filters.surface === value}
            onPress={() => updateFilters({ surface: filters.surface === value ? null : value })}
          />
        ))}
      </ChipRow>
      <BottomSheet
        visible={isSheetVisible}
        onClose={closeSheet}
        title="Filter coaches"
        footer={
          <Row>
            <Button label="Reset" variant="secondary" onPress={() => onChange(NO_FILTERS)} />
            <Button label="Show coaches" flex onPress={closeSheet} />
          </Row>
        }
      >
        <ChipGroup
          label="Speciality"
          options={SPECIALITY_OPTIONS}
          value={filters.speciality}
          onChange={(speciality) => updateFilters({ speciality })}
        />
        <ChipGroup
          label="Price per hour"
          options={PRICE_OPTIONS}
          value={filters.maxPriceCents}
          onChange={(maxPriceCents) => updateFilters({ maxPriceCents })}
        />
      </BottomSheet>
    </>
  );
}
