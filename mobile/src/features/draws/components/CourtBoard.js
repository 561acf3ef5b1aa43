import { useCallback, useState } from 'react';

import { Button, ChipGroup, PagedList, Row, SectionHeader } from '../../../components';
import { pluralize } from '../../../utils/text';
import { NextStepCard } from '../../organizer/components/NextStepCard';
import { filterByCourt, filterByDate, listQueuedMatches } from '../courtQueue';
import { CourtCountSheet } from './CourtCountSheet';
import { CourtGrid } from './CourtGrid';
import { DelaySheet } from './DelaySheet';
import { DrawProgress } from './DrawProgress';
import { LeagueDateControls } from './LeagueDateControls';
import { MoveMatchSheet } from './MoveMatchSheet';
import { QueuedMatchRow } from './QueuedMatchRow';

const NO_MATCHES = { icon: 'check-circle-outline', title: 'No matches waiting' };

export function CourtBoard({ event, query }) {
  const draw = query.currentData;
  const queue = listQueuedMatches(draw.matches);
  const [selection, setSelection] = useState(null);
  const filterMatches = event.type === 'league' ? filterByDate : filterByCourt;
  const { options, value, matches } = filterMatches(draw, queue, selection);
  const date = draw.dates[value];
  const [openSheet, setOpenSheet] = useState(null);
  const [movedMatch, setMovedMatch] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const startMove = useCallback((match) => {
    setMovedMatch(match);
    setOpenSheet('move');
  }, []);

  const header = (
    <>
      <DrawProgress summary={draw.summary} />
      <NextStepCard event={event} draw={draw} />
      <CourtGrid draw={draw} />
      {queue.length > 0 && (
        <>
          <Row>
            <Button
              label="Delay play"
              icon="weather-pouring"
              variant="secondary"
              size="small"
              onPress={() => setOpenSheet('delay')}
              flex
            />
            <Button
              label={pluralize(draw.courtCount, 'court')}
              icon="view-grid-outline"
              variant="secondary"
              size="small"
              onPress={() => setOpenSheet('courts')}
              flex
            />
          </Row>
          <SectionHeader title="Order of play" />
          <ChipGroup scrollable options={options} value={value} onChange={setSelection} />
          {date ? <LeagueDateControls draw={draw} date={date} /> : null}
        </>
      )}
    </>
  );

  return (
    <>
      <PagedList
        grouped
        query={query}
        items={matches}
        renderItem={({ item }) => (
          <QueuedMatchRow match={item} timeZone={draw.timeZone} onMove={startMove} />
        )}
        header={header}
        empty={NO_MATCHES}
      />
      <DelaySheet eventId={event.id} visible={openSheet === 'delay'} onClose={closeSheet} />
      <CourtCountSheet draw={draw} visible={openSheet === 'courts'} onClose={closeSheet} />
      <MoveMatchSheet
        match={movedMatch}
        draw={draw}
        visible={openSheet === 'move'}
        onClose={closeSheet}
      />
    </>
  );
}
