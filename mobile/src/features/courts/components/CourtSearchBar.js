import { useState } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow, IconButton, SearchField, Stack } from '../../../components';
import { makeStyles } from '../../../theme';
import { countActiveFilters } from '../courtFilters';
import { CourtFilterSheet } from './CourtFilterSheet';

// A chip with `value` toggles that value in a list filter; any other toggles a boolean filter.
const QUICK_FILTERS = [
  { label: 'Sand', name: 'surfaces', value: 'sand' },
  { label: 'Lights', name: 'amenities', value: 'lights', icon: 'lightbulb-on-outline' },
  { label: 'Open now', name: 'isOpenNow' },
  { label: 'Reservable', name: 'isReservable' },
  { label: 'Indoor', name: 'surfaces', value: 'indoor' },
  { label: 'Grass', name: 'surfaces', value: 'grass' },
  { label: 'Free slot today', name: 'hasFreeSlotToday' },
];

function isFilterActive(filters, { name, value }) {
  return value ? filters[name].includes(value) : filters[name];
}

function toggleFilter(filters, { name, value }) {
  if (!value) {
    return { ...filters, [name]: !filters[name] };
  }
  const otherValues = filters[name].filter((other) => other !== value);
  return {
    ...filters,
    [name]: filters[name].includes(value) ? otherValues : [...otherValues, value],
  };
}

export function CourtSearchBar({ search, location, onFocus }) {
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { filters, setFilters } = search;

  return (
    <Stack gap="sm" style={styles.bar}>
      <View style={styles.field}>
        <SearchField
          placeholder="Search by city or court"
          value={search.searchText}
          onChangeText={search.setSearchText}
          onFocus={onFocus}
          maxLength={100}
          trailing={
            <IconButton
              icon="tune-variant"
              label="Filters"
              variant="plain"
              badgeCount={countActiveFilters(filters)}
              onPress={() => setIsSheetVisible(true)}
            />
          }
        />
      </View>
      <ChipRow>
        {QUICK_FILTERS.map((quickFilter) => (
          <Chip
            key={quickFilter.label}
            label={quickFilter.label}
            icon={quickFilter.icon}
            selected={isFilterActive(filters, quickFilter)}
            onPress={() => setFilters(toggleFilter(filters, quickFilter))}
          />
        ))}
      </ChipRow>
      <CourtFilterSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        search={search}
        location={location}
      />
    </Stack>
  );
}

const useStyles = makeStyles(({ colors, radii, shadows, spacing }) => ({
  bar: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.sm },
  field: { ...shadows.card, borderRadius: radii.pill, backgroundColor: colors.card },
}));
