import { useState } from 'react';
import { api } from '../../../api/generatedApi';
import { usePagedList } from '../../../api/usePagedList';
import { IconButton, PagedList, Screen } from '../../../components';
import { CoachCard } from '../components/CoachCard';
import { CoachFilterBar, NO_FILTERS } from '../components/CoachFilterBar';

export function CoachesScreen({ navigation }) {
  const [filters, setFilters] = useState(NO_FILTERS);
  const query = usePagedList(api.endpoints.listCoaches, filters);

  const noMatches = {
    icon: 'account-search-outline',
    title: 'No coaches match',
    message: 'Try fewer filters.',
    action: { label: 'Clear filters', onPress: () => setFilters(NO_FILTERS) },
  };
  const noCoaches = {
    icon: 'whistle-outline',
    title: 'No coaches yet',
    message: 'Certified coaches will be listed here. Are you one?',
    action: { label: 'Become a coach', onPress: () => navigation.navigate('CoachHub') },
  };

  return (
    <Screen
      large
      title="Coaches"
      scroll={false}
      padded={false}
      actions={
        <IconButton
          icon="calendar-blank-outline"
          label="Your sessions"
          onPress={() => navigation.navigate('Schedule')}
        />
      }
    >
      <PagedList
        query={query}
        header={<CoachFilterBar filters={filters} onChange={setFilters} />}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => <CoachCard coach={item} />}
        empty={Object.values(filters).some(Boolean) ? noMatches : noCoaches}
      />
    </Screen>
  );
}
