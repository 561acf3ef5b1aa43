import { useState } from 'react';

import { ChipGroup, QueryState } from '../../../components';
import { useLiveDraw } from '../hooks/useLiveDraw';
import { useViewerRegistrationId } from '../hooks/useViewerRegistrationId';
import { findSideOf, isPlayable } from '../matchState';
import { MatchList } from './MatchList';

function createFilters(draw, registrationId) {
  const viewerFilter = {
    label: 'Mine',
    includes: (match) =>
      findSideOf(match, registrationId) || match.refereeRegistrationId === registrationId,
  };
  const dateFilters = draw.dates.map(({ index }) => ({
    label: `Week ${index + 1}`,
    includes: (match) => match.dateIndex === index,
  }));
  const courtFilters = Array.from({ length: draw.courtCount }, (_, index) => ({
    label: `Court ${index + 1}`,
    includes: (match) => match.courtNumber === index + 1,
  }));

  return [
    { label: 'All', includes: () => true },
    ...(registrationId ? [viewerFilter] : []),
    { label: 'Results', includes: (match) => match.status === 'final' },
    ...(dateFilters.length > 0 ? dateFilters : courtFilters),
  ];
}

function FilteredMatches({ query }) {
  const draw = query.currentData;
  const filters = createFilters(draw, useViewerRegistrationId(draw));
  const [filterLabel, setFilterLabel] = useState('All');
  const filter = filters.find(({ label }) => label === filterLabel) ?? filters[0];
  const isPickup = draw.matches[0].stage === 'pickup';

  return (
    <MatchList
      query={query}
      matches={draw.matches.filter(filter.includes)}
      header={
        !isPickup && (
          <ChipGroup
            scrollable
            options={filters.map(({ label }) => ({ value: label, label }))}
            value={filter.label}
            onChange={setFilterLabel}
          />
        )
      }
      empty={{
        icon: 'scoreboard-outline',
        title: 'No matches here yet',
        action: { label: 'Show all matches', onPress: () => setFilterLabel('All') },
      }}
    />
  );
}

export function MatchesTab({ eventId }) {
  const query = useLiveDraw(eventId);

  return (
    <QueryState
      query={query}
      padded
      isEmpty={(draw) => !draw.matches.some(isPlayable)}
      empty={{
        icon: 'scoreboard-outline',
        title: 'No matches yet',
        message: 'Courts, times and scores appear here as soon as the organizer posts them.',
      }}
    >
      {() => <FilteredMatches query={query} />}
    </QueryState>
  );
}
