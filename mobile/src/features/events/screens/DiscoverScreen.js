import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { Chip, ChipGroup, PagedList, Screen, SectionHeader } from '../../../components';
import { pluralize } from '../../../utils/text';
import { UpNextCard } from '../../matches/components/UpNextCard';
import { DiscoverActions } from '../components/DiscoverActions';
import { EventCard } from '../components/EventCard';
import { FilterSheet } from '../components/FilterSheet';
import { LocationPicker } from '../components/LocationPicker';
import { buildSearchArgs, countSheetFilters, RADIUS_OPTIONS } from '../discoverFilters';
import { filtersChanged, selectDiscoverFilters } from '../discoverFiltersSlice';
import { buildSectionRows } from '../eventSections';
import { useSearchOrigin } from '../hooks/useSearchOrigin';

const TYPE_OPTIONS = [
  { value: null, label: 'All' },
  { value: 'tournament', label: 'Tournaments' },
  { value: 'pickup', label: 'Pickup' },
  { value: 'league', label: 'Leagues' },
];

export function DiscoverScreen() {
  const dispatch = useDispatch();
  const filters = useSelector(selectDiscoverFilters);
  const origin = useSearchOrigin();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const query = usePagedList(
    api.endpoints.listEvents,
    buildSearchArgs(filters, origin.coordinates),
  );

  const changeFilters = (changes) => dispatch(filtersChanged(changes));
  const changeRadius = (radiusMiles) => changeFilters({ radiusMiles });
  const openFilterSheet = () => setIsFilterSheetOpen(true);
  const filterCount = countSheetFilters(filters);
  const widerRadius = RADIUS_OPTIONS.find((option) => option.value > filters.radiusMiles);

  function renderRow({ item: { event, title, eventCount } }) {
    return event ? (
      <EventCard event={event} origin={origin.coordinates} />
    ) : (
      <SectionHeader title={title} detail={eventCount && pluralize(eventCount, 'event')} />
    );
  }

  return (
    <Screen
      large
      title="Discover"
      eyebrow={
        <LocationPicker
          origin={origin}
          radiusMiles={filters.radiusMiles}
          onChangeRadius={changeRadius}
        />
      }
      actions={<DiscoverActions />}
      scroll={false}
      padded={false}
    >
      <PagedList
        query={query}
        items={buildSectionRows(query.items, query.hasNextPage)}
        renderItem={renderRow}
        header={
          <>
            <UpNextCard />
            <ChipGroup
              scrollable
              options={TYPE_OPTIONS}
              value={filters.type}
              onChange={(type) => changeFilters({ type })}
              leading={
                <Chip
                  icon="tune-variant"
                  label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
                  onPress={openFilterSheet}
                />
              }
            />
          </>
        }
        empty={{
          icon: 'map-search-outline',
          title: 'No events match; widen the radius.',
          action: widerRadius
            ? {
                label: `Search within ${widerRadius.label}`,
                onPress: () => changeRadius(widerRadius.value),
              }
            : { label: 'Change filters', onPress: openFilterSheet },
        }}
      />
      <FilterSheet
        visible={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        filters={filters}
        onChange={changeFilters}
      />
    </Screen>
  );
}
