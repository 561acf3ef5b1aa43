import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BottomSheet, ListRow, PagedList, SearchField, SkeletonList } from '../../../components';
import { SURFACE_LABELS } from '../../../utils/labels';
import { matchesSearch } from '../../../utils/text';
import { useCourtDirectory } from '../../courts/hooks/useCourtDirectory';

const NO_COURTS = {
  icon: 'map-search-outline',
  title: 'No court by that name',
  message: "If it isn't listed, enter its address instead.",
};

export function CourtPicker({ visible, onClose, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const query = useCourtDirectory();
  const courts = query.items.filter(({ name, city }) =>
    matchesSearch(`${name} ${city}`, searchText),
  );

  return (
    <BottomSheet visible={visible} onClose={onClose} title="Choose a court" scroll={false}>
      <SearchField placeholder="Search courts" value={searchText} onChangeText={setSearchText} />
      <PagedList
        grouped
        query={query}
        items={courts}
        skeleton={<SkeletonList variant="row" count={5} />}
        empty={NO_COURTS}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item: court }) => (
          <ListRow
            title={court.name}
            subtitle={`${court.city} · ${SURFACE_LABELS[court.surface]}`}
            onPress={() => onSelect(court)}
          />
        )}
      />
    </BottomSheet>
  );
}

// A constant height keeps the search field still as the results change.
const styles = StyleSheet.create({
  list: { height: 400 },
  listContent: { paddingHorizontal: 0, paddingTop: 0 },
});
