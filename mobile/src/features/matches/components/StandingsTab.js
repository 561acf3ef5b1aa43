import { useState } from 'react';

import { ChipGroup, QueryState } from '../../../components';
import { useLiveDraw } from '../hooks/useLiveDraw';
import { useViewerRegistrationId } from '../hooks/useViewerRegistrationId';
import { findNextMatch, findSideOf } from '../matchState';
import { LeagueDates } from './LeagueDates';
import { MatchList } from './MatchList';
import { NextMatchCard } from './NextMatchCard';
import { StandingsTable } from './StandingsTable';

function findPoolOf(pools, registrationId) {
  return pools.find(({ standings }) =>
    standings.some((standing) => standing.registrationId === registrationId),
  );
}

function Standings({ query }) {
  const draw = query.currentData;
  const registrationId = useViewerRegistrationId(draw);
  const [selectedIndex, setSelectedIndex] = useState(null);
  const pool =
    draw.pools.find(({ index }) => index === selectedIndex) ??
    findPoolOf(draw.pools, registrationId) ??
    draw.pools[0];
  const poolMatches = draw.matches.filter(({ poolIndex }) => pool && poolIndex === pool.index);
  const nextMatch = findNextMatch(poolMatches, registrationId);
  const isLeague = draw.dates.length > 0;

  const header = (
    <>
      {draw.pools.length > 1 && (
        <ChipGroup
          scrollable
          options={draw.pools.map(({ index, name }) => ({ value: index, label: name }))}
          value={pool.index}
          onChange={setSelectedIndex}
        />
      )}
      {pool && <StandingsTable pool={pool} viewerRegistrationId={registrationId} />}
      {nextMatch?.status === 'scheduled' && (
        <NextMatchCard
          match={nextMatch}
          viewerSide={findSideOf(nextMatch, registrationId)}
          timeZone={draw.timeZone}
        />
      )}
      {isLeague && <LeagueDates draw={draw} />}
    </>
  );

  return <MatchList query={query} header={header} matches={isLeague ? [] : poolMatches} />;
}

export function StandingsTab({ eventId }) {
  const query = useLiveDraw(eventId);

  return (
    <QueryState
      query={query}
      padded
      isEmpty={(draw) => draw.pools.length === 0 && draw.dates.length === 0}
      empty={{
        icon: 'format-list-numbered',
        title: 'No standings yet',
        message: 'They appear here when the organizer publishes the draw.',
      }}
    >
      {() => <Standings query={query} />}
    </QueryState>
  );
}
