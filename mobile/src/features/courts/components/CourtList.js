import { useEffect, useEffectEvent, useRef } from 'react';
import { PagedList, Stack } from '../../../components';
import { CourtCard } from './CourtCard';
import { DataCredits } from './DataCredits';
import { LocationNotice } from './LocationNotice';

const SCROLL_RETRY_DELAY_MS = 100;

export function CourtList({ search, location, selectedId, onOpen, onShowOnMap }) {
  const { query, courts, now, filters, searchText, clearSearch } = search;
  const listRef = useRef(null);
  const retryTimeoutRef = useRef(null);

  function scrollToSelectedCourt() {
    const index = courts.findIndex(({ id }) => id === selectedId);
    if (index >= 0 && query.currentData) {
      listRef.current.scrollToIndex({ index });
    }
  }

  // A row that is not mounted has no offset yet: scroll near it, then try again.
  function handleScrollToIndexFailed({ index, averageItemLength }) {
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    retryTimeoutRef.current = setTimeout(scrollToSelectedCourt, SCROLL_RETRY_DELAY_MS);
  }

  const handleSelectionChange = useEffectEvent(scrollToSelectedCourt);
  useEffect(() => {
    handleSelectionChange();
    return () => clearTimeout(retryTimeoutRef.current);
  }, [selectedId]);

  useEffect(() => {
    clearTimeout(retryTimeoutRef.current);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters, searchText]);

  return (
    <PagedList
      ref={listRef}
      query={query}
      items={courts}
      header={
        ['checking', 'granted'].includes(location.status) ? null : (
          <LocationNotice location={location} />
        )
      }
      renderItem={({ item, index }) => (
        <Stack gap="lg">
          <CourtCard
            court={item}
            now={now}
            isSelected={item.id === selectedId}
            onOpen={onOpen}
            onShowOnMap={onShowOnMap}
          />
          {index === courts.length - 1 && <DataCredits />}
        </Stack>
      )}
      empty={{
        icon: 'map-search-outline',
        title: 'No courts match',
        message: 'Try another city or fewer filters.',
        action: { label: 'Show all courts', onPress: clearSearch },
      }}
      onScrollToIndexFailed={handleScrollToIndexFailed}
      initialNumToRender={6}
      windowSize={7}
    />
  );
}
