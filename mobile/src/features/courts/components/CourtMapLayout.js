import { useCallback, useMemo, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { makeStyles } from '../../../theme';
import { useCurrentUser } from '../../auth/hooks/useCurrentUser';
import { computeMapRegion } from '../mapRegion';
import { CourtCountHeader } from './CourtCountHeader';
import { CourtList } from './CourtList';
import { CourtPin } from './CourtPin';
import { CourtSearchBar } from './CourtSearchBar';
import { DraggablePanel } from './DraggablePanel';

const HALF_POSITION_RATIO = 0.52;
const COLLAPSED_PANEL_HEIGHT = 60;
const ESTIMATED_SEARCH_BAR_HEIGHT = 112;

export function CourtMapLayout({ search, location, onOpen }) {
  const { MapView } = useServices().map;
  const { homeCity } = useCurrentUser();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [searchBarHeight, setSearchBarHeight] = useState(ESTIMATED_SEARCH_BAR_HEIGHT);
  const [position, setPosition] = useState('half');
  const [selectedId, setSelectedId] = useState(null);

  const focus = search.searchText.trim() ? null : (location.coordinates ?? homeCity);
  const region = useMemo(() => computeMapRegion(search.courts, focus), [search.courts, focus]);
  const offsets = {
    expanded: insets.top + searchBarHeight,
    half: height * HALF_POSITION_RATIO,
    collapsed: height - COLLAPSED_PANEL_HEIGHT,
  };
  const mapBottom = position === 'collapsed' ? offsets.collapsed : offsets.half;

  const selectCourt = useCallback((courtId) => {
    Keyboard.dismiss();
    setSelectedId(courtId);
    setPosition('half');
  }, []);

  const openCourt = useCallback(
    (courtId) => {
      setSelectedId(courtId);
      onOpen(courtId);
    },
    [onOpen],
  );

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <MapView
        region={region}
        markers={search.courts}
        selectedId={selectedId}
        onSelectMarker={selectCourt}
        userLocation={location.coordinates}
        insets={{ top: offsets.expanded, bottom: height - mapBottom }}
        Pin={CourtPin}
      />
      <View
        style={{ marginTop: insets.top }}
        onLayout={({ nativeEvent }) => setSearchBarHeight(nativeEvent.layout.height)}
      >
        <CourtSearchBar
          search={search}
          location={location}
          onFocus={() => setPosition('expanded')}
        />
      </View>
      <DraggablePanel
        offsets={offsets}
        position={position}
        onPositionChange={setPosition}
        header={<CourtCountHeader search={search} location={location} />}
      >
        <OfflineBanner />
        <CourtList
          search={search}
          location={location}
          selectedId={selectedId}
          onOpen={openCourt}
          onShowOnMap={selectCourt}
        />
      </DraggablePanel>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.inset },
}));
