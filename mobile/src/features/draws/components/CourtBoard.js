import { useCallback, useState } from 'react';

import { Button, ChipGroup, PagedList, Row, SegmentedControl } from '../../../components';
import { pluralize } from '../../../utils/text';
import { NextStepCard } from '../../organizer/components/NextStepCard';
import { filterByCourt, filterByDate, listQueuedMatches, listResults } from '../courtQueue';
import { CourtCountSheet } from './CourtCountSheet';
import { CourtGrid } from './CourtGrid';
import { DelaySheet } from './DelaySheet';
import { DrawProgress } from './DrawProgress';
import { LeagueDateControls } from './LeagueDateControls';
import { MoveMatchSheet } from './MoveMatchSheet';
import { QueuedMatchRow } from './QueuedMatchRow';
import { ResultRow } from './ResultRow';

const LIST_OPTIONS = [
  { value: 'queue', label: 'Order of play' },
  { value: 'results', label: 'Results' },
];
const EMPTY_STATES = {
  queue: { icon: 'check-circle-outline', title: 'No matches waiting' },
  results: { icon: 'scoreboard-outline', title: 'No results yet' },
};

export function CourtBoard({ event, query }) {
  const draw = query.currentData;
  const queue = listQueuedMatches(draw.matches);
  const [listName, setListName] = useState('queue');
  const showsQueue = listName === 'queue';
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
      )}
      <SegmentedControl options={LIST_OPTIONS} value={listName} onChange={setListName} />
      {showsQueue && queue.length > 0 && (
        <>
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
        items={showsQueue ? matches : listResults(draw.matches)}
        renderItem={({ item }) =>
          showsQueue ? (
            <QueuedMatchRow match={item} timeZone={draw.timeZone} onMove={startMove} />
          ) : (
            <ResultRow match={item} />
          )
        }
        header={header}
        empty={EMPTY_STATES[listName]}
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
