import { useCallback } from 'react';
import { Screen } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { useDeviceLocation } from '../../../services/useDeviceLocation';
import { CourtCountHeader } from '../components/CourtCountHeader';
import { CourtList } from '../components/CourtList';
import { CourtMapLayout } from '../components/CourtMapLayout';
import { CourtSearchBar } from '../components/CourtSearchBar';
import { useCourtSearch } from '../hooks/useCourtSearch';

export function CourtsScreen({ navigation }) {
  const { hasMapKey } = useServices().config;
  const location = useDeviceLocation();
  const search = useCourtSearch(location.coordinates);
  const openCourt = useCallback(
    (courtId) => navigation.navigate('CourtDetail', { courtId }),
    [navigation],
  );

  if (hasMapKey) {
    return <CourtMapLayout search={search} location={location} onOpen={openCourt} />;
  }
  return (
    <Screen large title="Courts" scroll={false} padded={false}>
      <CourtSearchBar search={search} location={location} />
      <CourtCountHeader search={search} location={location} />
      <CourtList search={search} location={location} onOpen={openCourt} />
    </Screen>
  );
}
