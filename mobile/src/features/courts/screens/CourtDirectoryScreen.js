import { useState } from 'react';
import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import {
  IconButton,
  ListRow,
  PagedList,
  Screen,
  SearchField,
  SegmentedControl,
  SkeletonList,
  SurfaceCover,
} from '../../../components';
import { matchesCourtSearch } from '../courtFilters';
import { getAccessBadge } from '../courtText';
import { useCourtDirectory } from '../hooks/useCourtDirectory';

const STATUS_OPTIONS = [
  { value: 'listed', label: 'Listed' },
  { value: 'retired', label: 'Retired' },
];

const NO_RETIRED_COURTS = {
  icon: 'archive-outline',
  title: 'No retired courts',
  message: 'A court that you retire waits here, in case it comes back.',
};

export function CourtDirectoryScreen({ navigation }) {
  const [status, setStatus] = useState('listed');
  const [searchText, setSearchText] = useState('');
  const isRetired = status === 'retired';
  const listedQuery = useCourtDirectory();
  const retiredQuery = usePagedList(api.endpoints.listRetiredCourts, {}, { skip: !isRetired });
  const listedCourts = listedQuery.items.filter((court) => matchesCourtSearch(court, searchText));
  const addAction = {
    label: 'Add a court',
    icon: 'plus',
    onPress: () => navigation.navigate('CourtEditor', {}),
  };
  const noMatches = {
    icon: 'map-search-outline',
    title: 'No courts match',
    message: 'Check the spelling, or add it to the directory.',
    action: addAction,
  };

  return (
    <Screen
      title="Court directory"
      scroll={false}
      padded={false}
      actions={<IconButton variant="accent" {...addAction} />}
    >
      <PagedList
        grouped
        query={isRetired ? retiredQuery : listedQuery}
        items={isRetired ? retiredQuery.items : listedCourts}
        header={
          <>
            <SegmentedControl options={STATUS_OPTIONS} value={status} onChange={setStatus} />
            {!isRetired && (
              <SearchField
                placeholder="Search by city or court"
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </>
        }
        skeleton={<SkeletonList variant="row" count={6} />}
        renderItem={({ item }) => (
          <ListRow
            leading={
              <SurfaceCover
                surface={item.surface}
                id={item.id}
                photoUrl={item.photoUrls[0]}
                size={44}
              />
            }
            title={item.name}
            subtitle={`${item.city} · ${getAccessBadge(item, { showsPrice: true }).label}`}
            onPress={() => navigation.navigate('CourtEditor', { courtId: item.id })}
          />
        )}
        empty={isRetired ? NO_RETIRED_COURTS : noMatches}
      />
    </Screen>
  );
}
